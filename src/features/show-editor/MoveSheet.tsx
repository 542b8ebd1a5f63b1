import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { MenuItem } from '@/components/MenuItem';
import { Sheet } from '@/components/Sheet';
import { useOverlay } from '@/hooks/useOverlay';
import { useStores } from '@/hooks/useStores';
import { MAX_SLIDE_COUNT } from '@/types/entities';
import { formatCount } from '@/utils/format';

export function MoveSheet({ slideIds }: { slideIds: readonly string[] }) {
  const { slideActions, toasts } = useStores();
  const overlay = useOverlay();
  const slideCountText = formatCount(slideIds.length, 'slide');

  async function moveSlides(destination: 'start' | 'end'): Promise<void> {
    overlay.dismiss();
    if (await slideActions.moveSlides(slideIds, destination === 'start' ? 0 : MAX_SLIDE_COUNT)) {
      toasts.showToast({ message: `${slideCountText} moved to the ${destination}` });
    }
  }

  return (
    <Sheet title={`Move ${slideCountText}`}>
      <MenuItem icon={ArrowUpToLine} label="Move to start" onPress={() => moveSlides('start')} />
      <MenuItem icon={ArrowDownToLine} label="Move to end" onPress={() => moveSlides('end')} />
    </Sheet>
  );
}
