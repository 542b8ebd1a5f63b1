import { useEffect } from 'react';
import { Dialog } from '@/components/Dialog';
import { useOverlay } from './useOverlay';
import { useStores } from './useStores';

/** Explains why the picker did not open, whichever screen asked for it. */
export function usePhotoAccessDialog(): void {
  const { permissions, photoPicker } = useStores();
  const overlay = useOverlay();

  useEffect(
    () =>
      photoPicker.onAccessDenied(() =>
        overlay.present(
          <Dialog
            confirmTitle="Open Settings"
            message="Stillroom needs access to your photos to make slides from them. It never changes your library, and nothing leaves this device."
            onConfirm={permissions.openSettings}
            title="Allow access to your photos"
          />,
        ),
      ),
    [overlay, permissions, photoPicker],
  );
}
