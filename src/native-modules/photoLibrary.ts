import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { type Asset, launchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibrary, PickedPhoto } from '@/types/photoLibrary';
import NativePhotoLibrary from './specs/NativePhotoLibrary';

const TEMPORARY_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** Android throws for a limit above `MediaStore.getPickImagesMaxLimit()`. */
const ANDROID_MAX_SELECTION_LIMIT = 100;

function toPickedPhoto({ id, uri }: Asset): PickedPhoto {
  return {
    assetId: id ?? null,
    temporaryPath: uri ? decodeURIComponent(uri.replace('file://', '')) : null,
  };
}

export function createPhotoLibrary(): PhotoLibrary {
  return {
    async pickPhotos(selectionLimit) {
      const { assets = [], errorCode } = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit:
          Platform.OS === 'android'
            ? Math.min(selectionLimit, ANDROID_MAX_SELECTION_LIMIT)
            : selectionLimit,
        // Any other mode converts HEIC at full size; `writeCopies` downsamples instead.
        assetRepresentationMode: 'current',
      });
      if (errorCode) throw new Error(`pickPhotos: the picker failed with errorCode ${errorCode}`);
      return assets.map(toPickedPhoto);
    },
    async deleteTemporaryFiles() {
      const files = await RNFS.readDir(RNFS.TemporaryDirectoryPath);
      const pickerFiles = files.filter(({ name }) => name.startsWith(TEMPORARY_FILE_PREFIX));
      await Promise.all(pickerFiles.map(({ path }) => RNFS.unlink(path)));
    },
    writeCopies: (source, outputs) =>
      source.type === 'file'
        ? NativePhotoLibrary.writeCopiesOfFile(source.path, outputs)
        : NativePhotoLibrary.writeCopiesOfAsset(source.assetId, outputs),
    getAssetStatuses: (assetIds) => NativePhotoLibrary.getAssetStatuses(assetIds),
  };
}
