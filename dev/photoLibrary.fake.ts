import type { AssetStatus, PhotoLibrary, PhotoSource, PickedPhoto } from '@/types/photoLibrary';
import type { FakeAppStateMonitor } from './appStateMonitor.fake';
import { type FaultInjector, waitForever } from './faultInjector';
import type { FakeFileSystem } from './fileSystem.fake';
import type { FakePermissions } from './permissions.fake';
import type { FakePlatform } from './platform';
import { HIDDEN_IMAGE_NAMES, SAMPLE_IMAGE_NAMES, SAMPLE_IMAGE_SIZES } from './sampleImages';
import { createSystemPrompt } from './systemPrompt';

const ORIGINAL_MAX_SIZE = 4032;

export interface FakeAsset {
  id: string;
  imageName: string;
  /** The picker delivers a hidden asset, but its identifier does not resolve. */
  isHidden?: boolean;
  /** `noIdentifier` and `loadFailure` affect the pick; `undecodable` fails `writeCopies`. */
  defect?: 'noIdentifier' | 'loadFailure' | 'undecodable';
}

interface Dependencies {
  platform: FakePlatform;
  faults: FaultInjector;
  fileSystem: FakeFileSystem;
  permissions: FakePermissions;
  appStateMonitor: FakeAppStateMonitor;
}

export type FakePhotoLibrary = ReturnType<typeof createFakePhotoLibrary>;

export function createFakePhotoLibrary(dependencies: Dependencies) {
  const { platform, faults, fileSystem, permissions, appStateMonitor } = dependencies;
  const assets = new Map<string, FakeAsset>();
  const picker = createSystemPrompt<{ selectionLimit: number }, string[]>();
  let temporaryFileCount = 0;
  let activeCopyCount = 0;

  /** Adds the asset if it is absent, then applies `properties`. */
  function setAsset(id: string, properties?: Partial<Omit<FakeAsset, 'id'>>): FakeAsset {
    const imageName = SAMPLE_IMAGE_NAMES[assets.size % SAMPLE_IMAGE_NAMES.length] as string;
    const asset = { id, imageName, ...assets.get(id), ...properties };
    assets.set(id, asset);
    return asset;
  }

  function getAssetStatus(assetId: string): AssetStatus {
    const asset = assets.get(assetId);
    if (permissions.getStatus('photos') !== 'granted') {
      return 'unknown';
    }
    if (asset?.isHidden) {
      // PhotoKit reports a hidden asset exactly like a deleted one.
      return platform === 'ios' ? 'missing' : 'unknown';
    }
    return asset ? 'present' : 'missing';
  }

  async function deliverAsset({ id, imageName, defect }: FakeAsset): Promise<PickedPhoto> {
    const assetId = defect === 'noIdentifier' ? null : id;
    if (defect === 'loadFailure') {
      return { assetId, temporaryPath: null };
    }
    temporaryFileCount += 1;
    const location = { directory: 'tmp', fileName: `${temporaryFileCount}.jpg` } as const;
    const path = fileSystem.getPath(location);
    const file = { type: 'photo', assetId: id, imageName, maxSize: ORIGINAL_MAX_SIZE } as const;
    try {
      await fileSystem.writeFile(path, file);
      return { assetId, temporaryPath: path };
    } catch {
      fileSystem.removeFile(location);
      return { assetId, temporaryPath: null };
    }
  }

  function decodeSource(source: PhotoSource) {
    if (source.type === 'asset') {
      const asset = assets.get(source.assetId);
      if (asset && asset.defect !== 'undecodable' && getAssetStatus(asset.id) === 'present') {
        return { assetId: asset.id, imageName: asset.imageName };
      }
    } else {
      const file = fileSystem.getFile(source.path);
      if (file?.type === 'photo' && assets.get(file.assetId)?.defect !== 'undecodable') {
        return { assetId: file.assetId, imageName: file.imageName };
      }
    }
    throw new Error(`writeCopies: cannot decode source ${JSON.stringify(source)}`);
  }

  const service: PhotoLibrary = {
    async pickPhotos(selectionLimit) {
      const isProcessAlive = faults.trackProcess();
      // Android's picker can be a full-screen activity, which stops the app's own.
      if (platform === 'android') {
        appStateMonitor.leaveApp();
      }
      const assetIds = await picker.open({ selectionLimit });
      if (platform === 'android') {
        appStateMonitor.returnToApp();
      }
      const photos: PickedPhoto[] = [];
      for (const assetId of assetIds.slice(0, selectionLimit || undefined)) {
        photos.push(await (isProcessAlive() ? deliverAsset(setAsset(assetId)) : waitForever()));
      }
      return photos;
    },
    deleteTemporaryFiles: () =>
      faults.runStep({ target: 'file', isWrite: true, description: 'clear tmp' }, () => {
        for (const fileName of fileSystem.getFileNames('tmp')) {
          fileSystem.removeFile({ directory: 'tmp', fileName });
        }
      }),
    async writeCopies(source, outputs) {
      const isProcessAlive = faults.trackProcess();
      activeCopyCount += 1;
      library.maxConcurrentCopyCount = Math.max(library.maxConcurrentCopyCount, activeCopyCount);
      try {
        if (library.copyDurationMs > 0) {
          await new Promise((resolve) => setTimeout(resolve, library.copyDurationMs));
        }
        const image = decodeSource(source);
        for (const { path, maxSize } of outputs) {
          await (isProcessAlive()
            ? fileSystem.writeFile(path, { type: 'photo', ...image, maxSize })
            : waitForever());
        }
        const { width, height } = SAMPLE_IMAGE_SIZES[image.imageName] ?? { width: 4, height: 3 };
        const scale = Math.min(1, (outputs[0]?.maxSize ?? 0) / Math.max(width, height));
        return { width: Math.round(width * scale), height: Math.round(height * scale) };
      } finally {
        activeCopyCount -= isProcessAlive() ? 1 : 0;
      }
    },
    getAssetStatuses: async (assetIds) => assetIds.map(getAssetStatus),
  };

  const library = {
    ...service,
    /** Its answer lists asset identifiers, or none for Cancel. An unknown one adds that asset. */
    picker,
    assets,
    copyDurationMs: 0,
    maxConcurrentCopyCount: 0,
    setAsset,
    deleteAsset: (assetId: string) => void assets.delete(assetId),
  };

  for (const imageName of SAMPLE_IMAGE_NAMES) {
    setAsset(imageName, { imageName, isHidden: HIDDEN_IMAGE_NAMES.includes(imageName) });
  }
  faults.subscribeToKill(() => {
    picker.abandon();
    activeCopyCount = 0;
  });
  return library;
}
