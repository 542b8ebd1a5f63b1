import type { AccessibilityActionEvent, AccessibilityProps } from 'react-native';
import { useStores } from '@/hooks/useStores';
import { clamp } from '@/utils/clamp';
import { formatNumber } from '@/utils/format';

const ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
  { name: 'remove', label: 'Remove' },
];

/** The screen reader's equivalents of dragging and swiping a row. */
export function useRowAccessibilityActions(slideId: string, index: number): AccessibilityProps {
  const { openShow, removal, services, slideActions } = useStores();

  async function moveSlide(offset: number): Promise<void> {
    const slideCount = openShow.getSlideIds().length;
    const toIndex = clamp(index + offset, 0, slideCount - 1);
    if (toIndex === index) {
      services.accessibility.announce(`Already the ${offset < 0 ? 'first' : 'last'} slide`);
    } else if (await slideActions.moveSlides([slideId], toIndex)) {
      services.accessibility.announce(
        `Moved to ${formatNumber(toIndex + 1)} of ${formatNumber(slideCount)}`,
      );
    }
  }

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'remove') {
      removal.removeSlides([slideId]);
    } else {
      void moveSlide(actionName === 'moveUp' ? -1 : 1);
    }
  }

  return { accessibilityActions: ACTIONS, onAccessibilityAction: handleAction };
}
