import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFontScale } from '@/hooks/useFontScale';
import { useOverlay } from '@/hooks/useOverlay';
import type { Slide } from '@/types/entities';
import { isPhotoUnavailable } from '@/utils/slideAvailability';
import { CaptionCard } from './CaptionCard';
import { DurationCard } from './DurationCard';
import { NarrationCard } from './NarrationCard';
import { SlideEditorBar } from './SlideEditorBar';
import { SlideMenu } from './SlideMenu';
import { SlidePreview } from './SlidePreview';
import { TagCard } from './TagCard';
import { UnavailablePhotoBanner } from './UnavailablePhotoBanner';
import { useNarrationController } from './useNarrationController';
import { useSlideCommands } from './useSlideCommands';

/** In portrait the preview takes the height that the bar and the cards leave, or this share. */
const MIN_PREVIEW_HEIGHT_RATIO = 0.34;
const CONTROLS_HEIGHT = 550;
/** The space between the caret and the keyboard, in which the tag suggestions stay visible. */
const KEYBOARD_CLEARANCE = 72;

export function SlideForm({ slide }: { slide: Slide }) {
  const narration = useNarrationController(slide.id);
  const commands = useSlideCommands(slide, narration);
  const overlay = useOverlay();
  const fontScale = useFontScale();
  const { width, height } = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom + 12;
  const isLandscape = width > height;
  const previewHeight = Math.max(height - CONTROLS_HEIGHT, height * MIN_PREVIEW_HEIGHT_RATIO);

  function openMenu(): void {
    overlay.present(<SlideMenu commands={commands} slide={slide} />);
  }

  return (
    <>
      <SlideEditorBar onOpenMenu={openMenu} slideId={slide.id} />
      <View className="flex-1 flex-row">
        {isLandscape && (
          <View className="w-1/2 pl-4" style={{ paddingBottom }}>
            <SlidePreview slide={slide} />
          </View>
        )}
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE * fontScale}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          style={{ flex: 1 }}
        >
          <View className="w-full max-w-content gap-2.5 self-center px-4" style={{ paddingBottom }}>
            {!isLandscape && (
              <View style={{ height: previewHeight }}>
                <SlidePreview slide={slide} />
              </View>
            )}
            {isPhotoUnavailable(slide) && (
              <UnavailablePhotoBanner commands={commands} slide={slide} />
            )}
            <CaptionCard slide={slide} />
            <DurationCard key={slide.id} slide={slide} />
            <NarrationCard controller={narration} slide={slide} />
            <TagCard slide={slide} />
          </View>
        </KeyboardAwareScrollView>
      </View>
    </>
  );
}
