import { type KeyboardEvent, useEffect, useReducer } from 'react';
import { BILLING_STATES } from '../billing.fake';
import { SAMPLE_IMAGE_NAMES } from '../sampleImages';
import type { PreviewHandle } from './previewHandle';
import { SelectField } from './SelectField';

const POLL_INTERVAL_MS = 250;

const PERMISSION_FIELDS = [
  { name: 'photos', label: 'Photos', options: ['granted', 'limited', 'undetermined', 'denied'] },
  { name: 'microphone', label: 'Microphone', options: ['granted', 'undetermined', 'denied'] },
  { name: 'speech', label: 'Speech', options: ['granted', 'undetermined', 'denied'] },
] as const;

export function FakeControls({ fakes, relaunch }: PreviewHandle) {
  const { appStateMonitor, audioPlayer, authenticator, billing, faults } = fakes;
  const { permissions, photoLibrary, recognizer } = fakes;

  // The fakes are plain mutable objects, so the panel polls them.
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function sayOnEnter({ key, currentTarget }: KeyboardEvent<HTMLInputElement>) {
    if (key === 'Enter') {
      recognizer.say(currentTarget.value);
      currentTarget.value = '';
    }
  }

  /** On a phone these changes happen outside the app, which notices when it becomes active. */
  function changeDevice(change: () => unknown) {
    change();
    appStateMonitor.closeSystemDialog();
    refresh();
  }

  const actions = {
    'Leave app': appStateMonitor.leaveApp,
    'Return to app': appStateMonitor.returnToApp,
    Relaunch: relaunch,
    'Phone call': fakes.receivePhoneCall,
    'Fail next write': faults.failNextWrite,
  };

  return (
    <>
      <section>
        <h2>Voice</h2>
        <label>
          Say
          <input placeholder="faster, tag beach…" onKeyDown={sayOnEnter} />
        </label>
        <p>
          Recognizer {recognizer.isListening() ? 'on' : 'off'} · Audio {audioPlayer.getStatus()} at{' '}
          {Math.round(audioPlayer.volume * 100)}%
        </p>
      </section>
      <section>
        <h2>Events</h2>
        <div>
          {Object.entries(actions).map(([label, action]) => (
            <button key={label} type="button" onClick={() => action()}>
              {label}
            </button>
          ))}
        </div>
        {faults.hasPendingFault() && <p>The next write will fail.</p>}
      </section>
      <section>
        <h2>Device</h2>
        {PERMISSION_FIELDS.map(({ name, label, options }) => (
          <SelectField
            key={name}
            label={label}
            options={options}
            value={permissions.statuses[name]}
            onChange={(status) =>
              changeDevice(() => Object.assign(permissions.statuses, { [name]: status }))
            }
          />
        ))}
        <SelectField
          label="Passcode"
          options={['set', 'removed', 'error']}
          value={authenticator.passcodeState}
          onChange={(passcodeState) =>
            changeDevice(() => Object.assign(authenticator, { passcodeState }))
          }
        />
        <SelectField
          label="Recognizer"
          options={['available', 'unavailable']}
          value={recognizer.supportsOnDevice ? 'available' : 'unavailable'}
          onChange={(value) =>
            changeDevice(() =>
              Object.assign(recognizer, { supportsOnDevice: value === 'available' }),
            )
          }
        />
        <SelectField
          label="Billing"
          options={BILLING_STATES}
          value={billing.getState()}
          onChange={billing.emitChange}
        />
        <SelectField
          label="Delete asset"
          options={['choose…', ...SAMPLE_IMAGE_NAMES.filter((id) => photoLibrary.assets.has(id))]}
          value="choose…"
          onChange={(assetId) => changeDevice(() => photoLibrary.deleteAsset(assetId))}
        />
      </section>
    </>
  );
}
