import { screen } from '@testing-library/react-native';
import type { FakeFileSystem } from '../../dev/fileSystem.fake';

const findImages = () =>
  screen.UNSAFE_root.findAll((node) => node.type === 'Image' && node.props.source?.uri);

/** Jest's `Image` loads nothing, so this reports each mounted image's result as a phone would. */
export function createImageLoader(fileSystem: FakeFileSystem) {
  const loadedUris = new WeakMap<object, string>();

  const loader = {
    /** While true, no image finishes loading, as during a slow decode. */
    isPaused: false,
    /** The file names of all mounted images, such as `show-1-photo-1-thumbnail.jpg`. */
    getFileNames: (): string[] =>
      findImages().map(({ props }) => props.source.uri.split('/').pop()),
    /** The images that have a load handler and have not yet reported on their current source. */
    findPending: () =>
      loader.isPaused
        ? []
        : findImages().filter(
            (image) =>
              (image.props.onLoad || image.props.onError || image.props.onLoadEnd) &&
              loadedUris.get(image) !== image.props.source.uri,
          ),
    load(images: ReturnType<typeof findImages>) {
      for (const image of images) {
        const { source, onLoad, onError, onLoadEnd } = image.props;
        loadedUris.set(image, source.uri);
        if (fileSystem.getFile(source.uri.replace('file://', ''))?.type === 'photo') {
          onLoad?.({ nativeEvent: { source } });
        } else {
          onError?.({ nativeEvent: { error: `Cannot decode ${source.uri}` } });
        }
        onLoadEnd?.();
      }
    },
  };
  return loader;
}
