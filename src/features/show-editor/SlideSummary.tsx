import Mic from 'lucide-react-native/icons/mic';
import Tag from 'lucide-react-native/icons/tag';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SlidePhoto } from '@/components/SlidePhoto';
import { useFontScale } from '@/hooks/useFontScale';
import type { Slide } from '@/types/entities';
import { clamp } from '@/utils/clamp';
import { formatDuration } from '@/utils/format';
import { isPhotoUnavailable } from '@/utils/slideAvailability';

/** The window width that a row needs without tags, and for each tag, at the default text size. */
const BASE_WIDTH = 230;
const TAG_WIDTH = 75;
const MAX_VISIBLE_TAG_COUNT = 4;
/** A tag this short is never truncated, because nothing legible would remain. */
const MAX_SHORT_TAG_LENGTH = 5;

/** A row's thumbnail and its two lines of text. */
export function SlideSummary({ slide, index }: { slide: Slide; index: number }) {
  const relativeWidth = useWindowDimensions().width / useFontScale();
  const availableWidth = relativeWidth - BASE_WIDTH;
  const tagCapacity = clamp(Math.floor(availableWidth / TAG_WIDTH), 0, MAX_VISIBLE_TAG_COUNT);
  const hiddenTagCount = slide.tagNames.length - tagCapacity;
  const caption = isPhotoUnavailable(slide) ? '' : slide.caption.trim();
  const fallbackTitle = isPhotoUnavailable(slide) ? 'Photo unavailable' : `Slide ${index + 1}`;

  return (
    <>
      <View className="h-15 w-15 overflow-hidden rounded-thumbnail bg-control">
        <SlidePhoto slide={slide} variant="thumbnail" />
      </View>
      <View className="flex-1 gap-0.5 overflow-hidden pl-3">
        <AppText
          numberOfLines={1}
          size="callout"
          tone={caption ? 'foreground' : 'muted'}
          weight="medium"
        >
          {caption || fallbackTitle}
        </AppText>
        <View className="min-h-6 flex-row items-center gap-2">
          <AppText
            className="shrink-0"
            size="footnote"
            tone="muted"
          >{`${slide.durationSec} s`}</AppText>
          {slide.narration && (
            <View className="flex-row items-center gap-0.5">
              <Icon icon={Mic} size={14} tone="link" />
              <AppText size="footnote" tone="link">
                {formatDuration(slide.narration.durationMs)}
              </AppText>
            </View>
          )}
          {slide.tagNames.slice(0, tagCapacity).map((name) => (
            <View
              className={`rounded-full bg-control px-2 py-0.5 ${name.length > MAX_SHORT_TAG_LENGTH ? 'shrink' : ''}`}
              key={name}
            >
              <AppText numberOfLines={1} size="caption" weight="medium">
                {name}
              </AppText>
            </View>
          ))}
          {hiddenTagCount > 0 && (
            <View className="flex-row items-center gap-0.5">
              {tagCapacity === 0 && <Icon icon={Tag} size={14} tone="muted" />}
              <AppText size="caption" tone="muted" weight="medium">
                {tagCapacity === 0 ? hiddenTagCount : `+${hiddenTagCount}`}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </>
  );
}
