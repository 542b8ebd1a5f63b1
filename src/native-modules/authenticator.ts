import ReactNativeBiometrics from 'react-native-biometrics';
import { isPasscodeAuthAvailable } from 'react-native-keychain';
import type { Authenticator } from '@/types/device';
import NativePrivacyScreen from './specs/NativePrivacyScreen';

export function createAuthenticator(): Authenticator {
  const biometrics = new ReactNativeBiometrics({ allowDeviceCredentials: true });

  return {
    async authenticate(promptMessage) {
      const { success } = await biometrics.simplePrompt({ promptMessage });
      return success;
    },
    async hasPasscode() {
      // The library also answers false on an error, and a false answer lifts the locks.
      return (await isPasscodeAuthAvailable()) || NativePrivacyScreen.hasPasscode();
    },
  };
}
