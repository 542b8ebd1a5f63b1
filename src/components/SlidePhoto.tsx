import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect } from 'react';
import { ActivityIndicator, type ImageProps, View } from 'react-native';
import { useStores } from '@/hooks/useStores';
import { useColors } from '@/theme/ThemeProvider';
import type { PhotoVariant, Slide } from '@/types/entities';
import { Icon } from './Icon';
import { PhotoImage } from './PhotoImage';

interface Props extends Pick<ImageProps, 'resizeMode'> {
  slide: Slide;
  variant: PhotoVariant;
}

/** Fills its parent with the slide's photo, or with a placeholder while there is none. */
export function SlidePhoto({ slide, variant, resizeMode }: Props) {
  const { photoAvailability } = useStores();
  const colors = useColors();
  const isPending = slide.photoStatus === 'pending';

  useEffect(() => {
    if (isPending) {
      return photoAvailability.prioritizePhoto(slide.photoAssetId);
    }
  }, [isPending, photoAvailability, slide.photoAssetId]);

  if (slide.photo) {
    return (
      <PhotoImage
        fileId={slide.photo.fileId}
        onError={() => photoAvailability.reportUnreadablePhoto(slide)}
        resizeMode={resizeMode}
        variant={variant}
      />
    );
  }
  return (
    <View className="h-full w-full items-center justify-center bg-control">
      {isPending ? (
        <ActivityIndicator color={colors.muted} />
      ) : (
        <Icon icon={ImageOff} size={24} tone="muted" />
      )}
    </View>
  );
}
