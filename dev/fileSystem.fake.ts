import type { FileSystem, StorageDirectory } from '@/types/storage';
import type { FakeDatabase } from './database.fake';
import type { FaultInjector } from './faultInjector';

/** A description of a file's content. `partial` is what an interrupted write leaves behind. */
export type FakeFile =
  | { type: 'photo'; assetId: string; imageName: string; maxSize: number }
  | { type: 'audio'; durationMs: number }
  | { type: 'partial' };

type FakeDirectory = StorageDirectory | 'tmp';
type FileLocation = { directory: FakeDirectory; fileName: string };

export type FakeFileSystem = ReturnType<typeof createFakeFileSystem>;

function getSizeBytes(file: FakeFile): number {
  switch (file.type) {
    case 'photo':
      return 600 + Math.round(file.maxSize ** 2 / 10);
    case 'audio':
      return 8 * file.durationMs;
    case 'partial':
      return 512;
  }
}

/** Stands in for SHA-256: it has the same format, and equal content gives an equal value. */
function hashContent(file: FakeFile): string {
  let hash = 0x811c9dc5;
  for (const character of JSON.stringify(file)) {
    hash = Math.imul(hash ^ character.charCodeAt(0), 0x01000193);
  }
  return (hash >>> 0).toString(16).padStart(8, '0').repeat(8);
}

export function createFakeFileSystem(faults: FaultInjector, database: FakeDatabase) {
  /** Keyed by `directory/fileName`, so that the files follow the container when it moves. */
  const files = new Map<string, FakeFile>();
  let containerNumber = 1;
  let hasDirectories = false;

  const getContainerPath = () => `/containers/${containerNumber}/`;

  /** A path into an outdated container keeps its prefix, and so matches no file. */
  const getKey = (path: string) => path.replace(getContainerPath(), '');

  const getPath = (file: FileLocation) => `${getContainerPath()}${file.directory}/${file.fileName}`;

  const getFile = (path: string) => files.get(getKey(path));

  function getFileNames(directory: FakeDirectory): string[] {
    return [...files.keys()]
      .filter((key) => key.startsWith(`${directory}/`))
      .map((key) => key.slice(directory.length + 1))
      .sort();
  }

  function requireFile(path: string): FakeFile {
    const file = getFile(path);
    if (!file) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return file;
  }

  function runRead<Result>(description: string, perform: () => Result) {
    return faults.runStep({ target: 'file', isWrite: false, description }, perform);
  }

  async function writeFile(path: string, file: FakeFile): Promise<void> {
    const key = getKey(path);
    if (!key.startsWith('tmp/') && !(hasDirectories && /^(photos|narration)\/[^/]+$/.test(key))) {
      throw new Error(`ENOENT: no such directory for path ${path}`);
    }
    const writePartially = () => files.set(key, { type: 'partial' });
    await faults.runStep(
      { target: 'file', isWrite: true, description: `write ${key}` },
      () => {
        if (fileSystem.isDiskFull) {
          writePartially();
          throw new Error(`ENOSPC: no space left on device: ${path}`);
        }
        files.set(key, file);
      },
      writePartially,
    );
  }

  const service: FileSystem = {
    prepareDirectories: () =>
      faults.runStep({ target: 'file', isWrite: true, description: 'prepare directories' }, () => {
        hasDirectories = true;
      }),
    getPath,
    getUri: (file) => `file://${getPath(file)}`,
    listFileNames: (directory) => runRead(`list ${directory}`, () => getFileNames(directory)),
    hasFile: (path) => runRead(`stat ${getKey(path)}`, () => getFile(path) !== undefined),
    async copyFile(sourcePath, destinationPath) {
      if (getFile(destinationPath)) {
        throw new Error(`EEXIST: destinationPath already exists: ${destinationPath}`);
      }
      await writeFile(destinationPath, requireFile(sourcePath));
    },
    deleteFile: (path) =>
      faults.runStep(
        { target: 'file', isWrite: true, description: `delete ${getKey(path)}` },
        () => {
          files.delete(getKey(path));
        },
      ),
    hashFile: (path) => runRead(`hash ${getKey(path)}`, () => hashContent(requireFile(path))),
    getUsedBytes: () =>
      runRead('measure storage', () =>
        [...files]
          .filter(([key]) => !key.startsWith('tmp/'))
          .reduce((total, [, file]) => total + getSizeBytes(file), database.getSizeBytes()),
      ),
  };

  const fileSystem = {
    ...service,
    getPath,
    /** Makes file writes fail. `database.isDiskFull` does the same for statements. */
    isDiskFull: false,
    /** The write that the other fakes use. It is a step of the fault injector. */
    writeFile,
    // The remaining functions are synchronous and bypass the fault injector.
    getFile,
    getFileNames,
    setFile({ directory, fileName }: FileLocation, file: FakeFile) {
      hasDirectories = true;
      files.set(`${directory}/${fileName}`, file);
    },
    removeFile: ({ directory, fileName }: FileLocation) =>
      void files.delete(`${directory}/${fileName}`),
    /** Invalidates every absolute path, as an app update does on iOS. */
    moveContainer() {
      containerNumber += 1;
    },
  };
  return fileSystem;
}
