import { captureState, changeFakes, leaveAndReturn, press, waitForText } from './captureState';
import { SAMPLE } from './seeds';

const APP_LOCK = { settings: { appLockEnabled: true } };
const EXPIRED = { scenario: 'expired' };
const removePasscode = [
  changeFakes(({ authenticator }) => Object.assign(authenticator, { passcodeState: 'removed' })),
  leaveAndReturn,
];

captureState('lock', APP_LOCK);
captureState('lock-failed', APP_LOCK, press('Unlock'), press('Deny'));
captureState('lock-no-passcode', APP_LOCK, waitForText('Stillroom'), ...removePasscode);
captureState(
  'lock-show',
  SAMPLE,
  press('Open Just us'),
  press('Approve'),
  waitForText('Lock this show'),
  leaveAndReturn,
);

captureState('settings', SAMPLE, press('Settings'));
captureState(
  'settings-subscribed',
  { billing: 'active' },
  press('Settings'),
  waitForText(/ used$/),
);
captureState('settings-no-passcode', SAMPLE, press('Settings'), ...removePasscode);
captureState('settings-voice-commands', SAMPLE, press('Settings'), press('Voice commands'));
captureState('settings-privacy', SAMPLE, press('Settings'), press('Privacy'));

captureState('paywall-trial', SAMPLE, press('Settings'), press('Free trial'));
captureState('paywall-expired', EXPIRED);
captureState(
  'paywall-subscribed',
  { billing: 'active' },
  press('Settings'),
  press('Stillroom Yearly'),
);
captureState('paywall-loading', { ...EXPIRED, billing: 'slow' }, waitForText('Restore'));
captureState(
  'paywall-offline',
  { ...EXPIRED, billing: 'offline', settings: { lastEntitlementCheck: null } },
  waitForText('Try again'),
);
captureState('paywall-nothing-to-restore', EXPIRED, press('Restore'));
for (const billing of ['pending', 'cancelling', 'refusing']) {
  captureState(`paywall-${billing}`, { ...EXPIRED, billing }, press('Start trial'));
}

const subscribeSlowly = [
  waitForText('$19.99'),
  changeFakes(({ billing }) => billing.setState('slow')),
  press('Subscribe'),
];
captureState('paywall-purchasing', EXPIRED, ...subscribeSlowly);
captureState('paywall-timeout', EXPIRED, ...subscribeSlowly, waitForText('Try again'));
