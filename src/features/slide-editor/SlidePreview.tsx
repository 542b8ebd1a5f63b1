import { useValue } from '@legendapp/state/react';
import ImageOff from 'lucide-react-native/icons/image-off';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CaptionLabel } from '@/components/CaptionLabel';
import { Icon } from '@/components/Icon';
import { ImportProgress } from '@/components/ImportProgress';
import { PhotoImage } from '@/components/PhotoImage';
import { SlidePhoto } from '@/components/SlidePhoto';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useStores } from '@/hooks/useStores';
import type { Slide } from '@/types/entities';
import { getCaptionDraftKey } from '@/utils/draftKeys';
import { isPhotoUnavailable } from '@/utils/slideAvailability';

const MAX_FILLING_ASPECT_RATIO = 1.6;

/** A photo of about the frame's shape fills it. Any other would lose too much to cropping. */
function getResizeMode({ photo }: Slide): 'cover' | 'contain' {
  const aspectRatio = photo ? photo.width / photo.height : 1;
  return aspectRatio > 1 && aspectRatio <= MAX_FILLING_ASPECT_RATIO ? 'cover' : 'contain';
}

/** The photo, with the caption as it is being typed. */
export function SlidePreview({ slide }: { slide: Slide }) {
  const { drafts, photoImport } = useStores();
  const caption = useValue(() => drafts.getText(getCaptionDraftKey(slide.id))) ?? slide.caption;
  const isReplacingPhoto = useValue(() => photoImport.state$.showId.get() === null);
  const hasLargeText = useHasLargeText();

  return (
    <View className="flex-1 justify-end overflow-hidden rounded-card bg-control p-3">
      {slide.photo && (
        <View className="absolute -inset-3">
          <PhotoImage blurRadius={4} fileId={slide.photo.fileId} variant="lowResolution" />
          <View className="absolute inset-0 bg-black/40" />
        </View>
      )}
      {isPhotoUnavailable(slide) ? (
        <View className="flex-1 items-center justify-center gap-2">
          <Icon icon={ImageOff} size={32} tone="muted" />
          <AppText className="text-center" tone="muted" weight="medium">
            Photo unavailable
          </AppText>
        </View>
      ) : (
        <View className="absolute inset-0">
          {/* The key keeps the previous photo from lingering while this one decodes. */}
          <SlidePhoto
            key={slide.id}
            resizeMode={getResizeMode(slide)}
            slide={slide}
            variant="display"
          />
        </View>
      )}
      {isReplacingPhoto && <ImportProgress className="absolute inset-x-3 top-3" />}
      <CaptionLabel caption={caption} numberOfLines={hasLargeText ? 2 : 3} />
    </View>
  );
}
