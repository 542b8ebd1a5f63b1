import { Platform } from 'react-native';
import type { RecognizerErrorType } from '@/types/audio';

/** Codes of the errors that `SFSpeechRecognitionTask` reports. */
const IOS_ERROR_TYPES: Record<number, RecognizerErrorType> = {
  102: 'unavailable', // The language assets are not installed.
  201: 'unavailable', // Siri and Dictation are disabled.
  203: 'silence',
  300: 'unavailable', // The recognizer failed to initialize.
  301: 'cancelled',
  1110: 'silence',
  1700: 'permission',
};

/** Values of the `SpeechRecognizer.ERROR_*` constants. */
const ANDROID_ERROR_TYPES: Record<number, RecognizerErrorType> = {
  5: 'cancelled', // ERROR_CLIENT
  6: 'silence', // ERROR_SPEECH_TIMEOUT
  7: 'silence', // ERROR_NO_MATCH
  9: 'permission', // ERROR_INSUFFICIENT_PERMISSIONS
  12: 'unavailable', // ERROR_LANGUAGE_NOT_SUPPORTED
  13: 'unavailable', // ERROR_LANGUAGE_UNAVAILABLE
};

/** `message` starts with the platform's code, as in "1110/No speech detected", if it has one. */
export function classifyRecognizerError(message: string): RecognizerErrorType {
  const errorTypes = Platform.OS === 'ios' ? IOS_ERROR_TYPES : ANDROID_ERROR_TYPES;
  return errorTypes[Number.parseInt(message, 10)] ?? 'transient';
}
