import { useValue } from '@legendapp/state/react';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Play from 'lucide-react-native/icons/play';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useFontScale } from '@/hooks/useFontScale';
import { useShowNavigation } from '@/hooks/useShowNavigation';
import { useStores } from '@/hooks/useStores';
import type { Slide } from '@/types/entities';
import { getTotalDurationMs } from '@/utils/duration';
import { formatNumber, formatShowLength } from '@/utils/format';
import { isPhotoUnavailable } from '@/utils/slideAvailability';
import { PhotoBanners } from './PhotoBanners';
import { ShowLockSwitch } from './ShowLockSwitch';
import { ShowTitle } from './ShowTitle';

/** The window width from which both buttons fit at equal widths, at the default text size. */
const EQUAL_BUTTONS_MIN_WIDTH = 370;

/** "24 slides · 2:40 · 6 narrated". */
function formatSummary(slides: readonly Slide[]): string {
  const length = formatShowLength(slides.length, getTotalDurationMs(slides));
  const narratedCount = slides.filter(({ narration }) => narration).length;
  return narratedCount > 0 ? `${length} · ${formatNumber(narratedCount)} narrated` : length;
}

export function ShowHeader() {
  const { openShow, photoImport } = useStores();
  const { playShow } = useShowNavigation();
  const show = useValue(openShow.getShow);
  const hasSlides = useValue(() => openShow.getSlideIds().length > 0);
  const summary = useValue(() => formatSummary(openShow.getSlides()));
  const isPlayable = useValue(() => !openShow.getSlides().every(isPhotoUnavailable));
  const relativeWidth = useWindowDimensions().width / useFontScale();
  const buttonClassName = relativeWidth >= EQUAL_BUTTONS_MIN_WIDTH ? 'flex-1' : 'shrink grow';
  if (!show) {
    return null;
  }

  const disabledReason = hasSlides
    ? 'Nothing to play: none of these photos is available'
    : 'No slides to play yet';
  return (
    <View className="w-full max-w-content gap-3 self-center px-4 pb-2">
      <View>
        <ShowTitle show={show} />
        <AppText size="footnote" tone="muted">
          {isPlayable ? summary : disabledReason}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Button
          className={buttonClassName}
          accessibilityHint={isPlayable ? undefined : disabledReason}
          disabled={!isPlayable}
          icon={Play}
          isIconFilled
          onPress={() => playShow(show.id)}
          title="Play"
          variant={isPlayable ? 'primary' : 'secondary'}
        />
        <Button
          className={buttonClassName}
          icon={ImagePlus}
          onPress={() => photoImport.importIntoShow(show.id)}
          title="Add photos"
          variant={isPlayable ? 'secondary' : 'primary'}
        />
      </View>
      <ShowLockSwitch show={show} />
      <PhotoBanners />
    </View>
  );
}
