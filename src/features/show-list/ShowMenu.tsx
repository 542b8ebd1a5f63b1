import { useValue } from '@legendapp/state/react';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Dialog } from '@/components/Dialog';
import { MenuItem } from '@/components/MenuItem';
import { Sheet } from '@/components/Sheet';
import { ShowRow } from '@/components/ShowRow';
import { useOverlay } from '@/hooks/useOverlay';
import { useShowLock } from '@/hooks/useShowLock';
import { useShowNavigation } from '@/hooks/useShowNavigation';
import { useStores } from '@/hooks/useStores';
import type { ShowSummary } from '@/types/entities';
import { RenameDialog } from './RenameDialog';

export function ShowMenu({ show }: { show: ShowSummary }) {
  const { copyActions, showActions, showList, subscription } = useStores();
  const { showOpenToast } = useShowNavigation();
  const { toggleLock, disabledReason } = useShowLock(show);
  const overlay = useOverlay();
  // The cover blurs as soon as the show is locked, while the sheet is still closing.
  const currentShow = useValue(() => showList.getShow(show.id)) ?? show;

  async function handleRename(): Promise<void> {
    if (await subscription.requireEntitlement()) {
      overlay.present(<RenameDialog show={show} />);
    }
  }

  async function handleDuplicate(): Promise<void> {
    overlay.dismiss();
    const duplicate = await copyActions.duplicateShow(show.id);
    if (duplicate) {
      showOpenToast(duplicate.id, 'Show duplicated');
    }
  }

  function handleLock(): void {
    overlay.dismiss();
    void toggleLock();
  }

  function handleDelete(): void {
    overlay.present(
      <Dialog
        confirmTitle="Delete"
        isDestructive
        message="Its captions, tags and narration will be gone for good. The photos stay in your library."
        onConfirm={() => showActions.deleteShow(show.id)}
        title={`Delete '${show.title}'?`}
      />,
    );
  }

  return (
    <Sheet header={<ShowRow show={currentShow} />}>
      <MenuItem icon={Pencil} label="Rename" onPress={handleRename} />
      <MenuItem icon={Copy} label="Duplicate" onPress={handleDuplicate} />
      <MenuItem
        detail={disabledReason}
        disabled={disabledReason !== undefined}
        icon={show.isLocked ? LockOpen : Lock}
        label={show.isLocked ? 'Unlock' : 'Lock'}
        onPress={handleLock}
      />
      <MenuItem icon={Trash2} isDestructive label="Delete" onPress={handleDelete} />
    </Sheet>
  );
}
