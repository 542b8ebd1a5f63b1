import { useValue } from '@legendapp/state/react';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ShowCover } from '@/components/ShowCover';
import { Touchable } from '@/components/Touchable';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useOverlay } from '@/hooks/useOverlay';
import { useShowNavigation } from '@/hooks/useShowNavigation';
import { useStores } from '@/hooks/useStores';
import { formatShowLength } from '@/utils/format';
import { ShowMenu } from './ShowMenu';

const PLAY_BUTTON_INSET = 48;
const MENU_ACTIONS = [{ name: 'longpress', label: 'Show options' }];

interface Props {
  showId: string;
  size: number;
}

export const ShowCard = memo(function ShowCard({ showId, size }: Props) {
  const { services, showList } = useStores();
  const { openEditor, playShow } = useShowNavigation();
  const overlay = useOverlay();
  const hasLargeText = useHasLargeText();
  const show = useValue(() => showList.getShow(showId));
  if (!show) {
    return null;
  }

  const isPlayable = show.availableSlideCount > 0;
  const summary =
    isPlayable || show.slideCount === 0
      ? formatShowLength(show.slideCount, show.totalDurationMs)
      : 'No photos available';

  function openMenu(): void {
    if (show) {
      services.haptics.trigger('impact');
      overlay.present(<ShowMenu show={show} />);
    }
  }

  return (
    <View className="pb-4" style={{ width: size }}>
      <Touchable
        accessibilityActions={MENU_ACTIONS}
        aria-valuetext={show.isLocked ? `Locked, ${summary}` : summary}
        label={`Open ${show.title}`}
        onAccessibilityAction={openMenu}
        onLongPress={openMenu}
        onPress={() => openEditor(showId)}
      >
        <ShowCover show={show} size={size} />
        <AppText className="mt-2" numberOfLines={hasLargeText ? 3 : 1} weight="semibold">
          {show.title}
        </AppText>
        <AppText size="footnote" tone="muted">
          {summary}
        </AppText>
      </Touchable>
      {!show.isLocked && show.slideCount > 0 && (
        <View className="absolute right-1" style={{ top: size - PLAY_BUTTON_INSET }}>
          <IconButton
            disabled={!isPlayable}
            icon={Play}
            iconSize={14}
            isIconFilled
            label={`Play ${show.title}`}
            onPress={() => playShow(showId)}
            size={36}
            variant="overPhoto"
          />
        </View>
      )}
    </View>
  );
});
