import { Image, type ImageProps } from 'react-native';
import { useServices } from '@/hooks/useStores';
import type { PhotoVariant } from '@/types/entities';
import { getPhotoFile } from '@/utils/photoFiles';

interface Props extends Omit<ImageProps, 'source'> {
  fileId: string;
  variant: PhotoVariant;
}

/** One variant of a stored photo. By default it covers its parent. */
export function PhotoImage({ fileId, variant, className = 'h-full w-full', ...props }: Props) {
  const { fileSystem } = useServices();
  return (
    <Image
      accessibilityIgnoresInvertColors
      className={className}
      fadeDuration={0}
      source={{ uri: fileSystem.getUri(getPhotoFile(fileId, variant)) }}
      {...props}
    />
  );
}
