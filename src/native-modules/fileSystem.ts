import RNFS from 'react-native-fs';
import type { FileSystem, StoredFile } from '@/types/storage';
import { DIRECTORY_NAMES } from './storageNames';

function getDirectoryPath(directoryName: string): string {
  return `${RNFS.DocumentDirectoryPath}/${directoryName}`;
}

function getPath({ directory, fileName }: StoredFile): string {
  return `${getDirectoryPath(DIRECTORY_NAMES[directory])}/${fileName}`;
}

export function createFileSystem(): FileSystem {
  const directoryPaths = Object.values(DIRECTORY_NAMES).map(getDirectoryPath);

  return {
    async prepareDirectories() {
      // The option also applies to an existing directory. Android's exclusion is in its manifest.
      await Promise.all(
        directoryPaths.map((path) => RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true })),
      );
    },
    getPath,
    getUri: (file) => `file://${encodeURI(getPath(file))}`,
    listFileNames: (directory) => RNFS.readdir(getDirectoryPath(DIRECTORY_NAMES[directory])),
    hasFile: (path) => RNFS.exists(path),
    copyFile: (sourcePath, destinationPath) => RNFS.copyFile(sourcePath, destinationPath),
    async deleteFile(path) {
      try {
        await RNFS.unlink(path);
      } catch (error) {
        // The error for an absent file has no code that both platforms share.
        if (await RNFS.exists(path)) throw error;
      }
    },
    hashFile: (path) => RNFS.hash(path, 'sha256'),
    async getUsedBytes() {
      const listings = await Promise.all(directoryPaths.map((path) => RNFS.readDir(path)));
      return listings.flat().reduce((total, file) => total + file.size, 0);
    },
  };
}
