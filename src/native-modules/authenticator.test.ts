import ReactNativeBiometrics from 'react-native-biometrics';
import { isPasscodeAuthAvailable } from 'react-native-keychain';
import { createAuthenticator } from './authenticator';
import NativePrivacyScreen from './specs/NativePrivacyScreen';

const mockSimplePrompt = jest.fn();

jest.mock('react-native-biometrics', () => jest.fn(() => ({ simplePrompt: mockSimplePrompt })));
jest.mock('react-native-keychain', () => ({ isPasscodeAuthAvailable: jest.fn() }));
jest.mock('./specs/NativePrivacyScreen', () => ({ hasPasscode: jest.fn() }));

test('allows the passcode as a fallback', () => {
  createAuthenticator();

  expect(ReactNativeBiometrics).toHaveBeenCalledWith({ allowDeviceCredentials: true });
});

test.each([true, false])('resolves with the success value %s of the prompt', async (success) => {
  mockSimplePrompt.mockResolvedValue({ success });

  expect(await createAuthenticator().authenticate('Unlock')).toBe(success);
  expect(mockSimplePrompt).toHaveBeenLastCalledWith({ promptMessage: 'Unlock' });
});

test.each([
  [true, false, true],
  [false, true, true],
  [false, false, false],
])('if the library says %s and the OS %s, hasPasscode is %s', async (library, os, expected) => {
  jest.mocked(isPasscodeAuthAvailable).mockResolvedValue(library);
  jest.mocked(NativePrivacyScreen.hasPasscode).mockResolvedValue(os);

  expect(await createAuthenticator().hasPasscode()).toBe(expected);
});

test('rejects if the OS cannot confirm that no passcode is set', async () => {
  jest.mocked(isPasscodeAuthAvailable).mockResolvedValue(false);
  jest.mocked(NativePrivacyScreen.hasPasscode).mockRejectedValue(new Error('not interactive'));

  await expect(createAuthenticator().hasPasscode()).rejects.toThrow('not interactive');
});
