import { useSyncExternalStore } from 'react';
import type { FakeServices } from '../fakeServices';
import { PhotoPicker } from './PhotoPicker';

/** What the operating system draws above the app. */
export function SystemOverlay({ fakes }: { fakes: FakeServices }) {
  const { appStateMonitor, photoLibrary } = fakes;
  const { prompt } = fakes.authenticator;
  const { picker } = photoLibrary;
  const promptMessage = useSyncExternalStore(prompt.subscribe, prompt.getRequest);
  const pickRequest = useSyncExternalStore(picker.subscribe, picker.getRequest);
  const isInBackground = useSyncExternalStore(
    appStateMonitor.subscribe,
    () => appStateMonitor.isInBackground,
  );

  return (
    <>
      {isInBackground && !pickRequest && (
        <div className="system-layer system-home">
          <p>Stillroom is in the background</p>
          <button type="button" onClick={appStateMonitor.returnToApp}>
            Open Stillroom
          </button>
        </div>
      )}
      {pickRequest && <PhotoPicker library={photoLibrary} {...pickRequest} />}
      {promptMessage !== null && (
        <div className="system-layer">
          <div className="system-prompt" role="alertdialog" aria-label="Authentication">
            <strong>Face ID or passcode</strong>
            <p>{promptMessage}</p>
            <button type="button" onClick={() => prompt.answer('deny')}>
              Deny
            </button>
            <button type="button" onClick={() => prompt.answer('approve')}>
              Approve
            </button>
          </div>
        </div>
      )}
      <div className="system-bars" />
    </>
  );
}
