import { useEffect, useMemo, useState } from 'react';
import type { DragEndParams, DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { useStores } from '@/hooks/useStores';
import { moveItems } from '@/utils/arrays';

export type DragValues = Parameters<
  NonNullable<DraggableFlatListProps<string>['onAnimValInit']>
>[0];

interface SlideAtIndex {
  slideId: string;
  index: number;
}

/** The state of a drag, and the order to display: the stored one, or that of an unsaved drop. */
export function useSlideDrag(storedIds: readonly string[]) {
  const { services, slideActions } = useStores();
  const [dragValues, setDragValues] = useState<DragValues | null>(null);
  const [drag, setDrag] = useState<SlideAtIndex | null>(null);
  const [drop, setDrop] = useState<SlideAtIndex | null>(null);
  const slideIds = useMemo(
    () => (drop ? moveItems(storedIds, [drop.slideId], drop.index) : [...storedIds]),
    [drop, storedIds],
  );

  // The list resets its rows only when their order changes. So the drop renders before it is
  // written, and a failed write is a second change, which moves the row back.
  useEffect(() => {
    if (drop) {
      slideActions
        .moveSlides([drop.slideId], drop.index)
        .then(() => setDrop((latestDrop) => (latestDrop === drop ? null : latestDrop)));
    }
  }, [drop, slideActions]);

  function handleDragBegin(index: number): void {
    const slideId = slideIds[index];
    if (slideId) {
      services.haptics.trigger('impact');
      setDrag({ slideId, index });
    }
  }

  function handleDragEnd({ from, to }: DragEndParams<string>): void {
    const slideId = slideIds[from];
    setDrag(null);
    if (slideId && from !== to) {
      setDrop({ slideId, index: to });
    } else if (dragValues) {
      // Without a change of order, the list would carry this drag's state into the next one.
      dragValues.activeIndexAnim.value = -1;
      dragValues.touchTranslate.value = 0;
    }
  }

  return {
    slideIds,
    dragValues,
    drag,
    cancelDrag: (): void => setDrag(null),
    listProps: {
      onAnimValInit: setDragValues,
      onDragBegin: handleDragBegin,
      onDragEnd: handleDragEnd,
      onPlaceholderIndexChange: () => services.haptics.trigger('tick'),
    },
  };
}
