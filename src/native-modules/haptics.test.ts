import { trigger } from 'react-native-haptic-feedback';
import { createHaptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['tick', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
] as const)('plays %s as %s', (type, expected) => {
  createHaptics().trigger(type);

  expect(trigger).toHaveBeenLastCalledWith(expected);
});
