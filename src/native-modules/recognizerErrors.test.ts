import { Platform } from 'react-native';
import { classifyRecognizerError } from './recognizerErrors';

test.each([
  ['ios', '1110/No speech detected', 'silence'],
  ['ios', '203/Retry', 'silence'],
  ['ios', '301/Request was canceled', 'cancelled'],
  ['ios', '1101/Connection was invalidated', 'transient'],
  ['ios', '201/Siri and Dictation are disabled', 'unavailable'],
  ['ios', '1700/Speech recognition is not authorized', 'permission'],
  ['android', '6/No speech input', 'silence'],
  ['android', '7/No match', 'silence'],
  ['android', '5/Client side error', 'cancelled'],
  ['android', '8/RecognitionService busy', 'transient'],
  ['android', '13/Language unavailable', 'unavailable'],
  ['android', '9/Insufficient permissions', 'permission'],
] as const)('classifies the %s error "%s" as %s', (os, message, expectedType) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect(classifyRecognizerError(message)).toBe(expectedType);
});

test("does not apply one platform's codes to the other", () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(classifyRecognizerError('12/Timeout')).toBe('transient');
});

test('classifies a message without a code as transient', () => {
  expect(classifyRecognizerError('Speech recognition is not available now')).toBe('transient');
});
