import { useValue } from '@legendapp/state/react';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useShowNavigation } from '@/hooks/useShowNavigation';
import { useStores } from '@/hooks/useStores';
import type { Slide } from '@/types/entities';
import { formatCount, formatDuration } from '@/utils/format';
import { isPhotoUnavailable } from '@/utils/slideAvailability';
import { SelectionMark } from './SelectionMark';
import { SlideSummary } from './SlideSummary';
import { SwipeToRemove } from './SwipeToRemove';
import type { SlideSelection } from './slideSelection';
import { useRowAccessibilityActions } from './useRowAccessibilityActions';

interface Props {
  slideId: string;
  height: number;
  selection: SlideSelection;
  /** `DraggedRow` is displayed in this row's place. */
  isDragged: boolean;
  onBeginDrag: () => void;
}

/** What a screen reader says after the row's label. */
function describeSlide(slide: Slide): string {
  return [
    isPhotoUnavailable(slide) && 'Photo unavailable',
    formatCount(slide.durationSec, 'second'),
    slide.narration && `narration ${formatDuration(slide.narration.durationMs)}`,
    slide.tagNames.length > 0 && `tagged ${slide.tagNames.join(', ')}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export const SlideRow = memo(function SlideRow(props: Props) {
  const { slideId, height, selection, isDragged, onBeginDrag } = props;
  const { openShow, removal } = useStores();
  const { openSlideEditor } = useShowNavigation();
  const slide = useValue(() => openShow.getSlide(slideId));
  const index = useValue(() => openShow.getSlideIds().indexOf(slideId));
  const isSelecting = useValue(selection.isActive$);
  const isSelected = useValue(() => selection.isSelected(slideId));
  const accessibilityActions = useRowAccessibilityActions(slideId, index);
  if (!slide) {
    return null;
  }

  function openSlide(): void {
    const showId = openShow.getShowId();
    if (showId) {
      void openSlideEditor(showId, slideId);
    }
  }

  const name = `slide ${index + 1}${slide.caption && `, ${slide.caption}`}`;
  const modeProps = isSelecting
    ? {
        'aria-checked': isSelected,
        isRepeatable: true,
        label: `Select ${name}`,
        onPress: () => selection.toggleSlide(slideId),
        role: 'checkbox' as const,
      }
    : {
        ...accessibilityActions,
        label: `Edit ${name}`,
        onLongPress: onBeginDrag,
        onPress: openSlide,
      };

  return (
    <View
      className={`w-full max-w-content select-none self-center ${isDragged ? 'opacity-0' : ''}`}
    >
      <SwipeToRemove
        isEnabled={!isSelecting && !isDragged}
        onRemove={() => removal.removeSlides([slideId])}
      >
        {(isSwiping) => (
          <View className="flex-row bg-background" style={{ height }}>
            <Touchable
              {...modeProps}
              disabled={isSwiping}
              isDimmedWhenDisabled={false}
              aria-valuetext={describeSlide(slide)}
              className="flex-1 flex-row items-center pl-4"
            >
              <SlideSummary index={index} slide={slide} />
              {isSelecting && <SelectionMark isSelected={isSelected} />}
            </Touchable>
            {!isSelecting && (
              // A responder rather than a Pressable, whose press-in can arrive after a quick release.
              <View
                {...accessibilityActions}
                accessible
                aria-label={`Reorder slide ${index + 1}`}
                className="w-12 touch-none items-center justify-center pr-2"
                onResponderGrant={onBeginDrag}
                onStartShouldSetResponder={() => true}
                role="button"
              >
                <Icon icon={GripHorizontal} tone="muted" />
              </View>
            )}
          </View>
        )}
      </SwipeToRemove>
    </View>
  );
});
