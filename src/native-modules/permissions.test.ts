import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { createPermissions } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

beforeEach(() => jest.clearAllMocks());

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'photos', 'ios.permission.PHOTO_LIBRARY'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['ios', 'speech', 'ios.permission.SPEECH_RECOGNITION'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
] as const)('on %s, requests %s as %s', async (platform, name, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createPermissions().request(name);

  expect(request).toHaveBeenCalledWith(expected);
});

test.each([
  ['granted', 'granted'],
  ['limited', 'limited'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
] as const)("reports the library's %s as %s", async (libraryStatus, expected) => {
  jest.mocked(check).mockResolvedValueOnce(libraryStatus);

  expect(await createPermissions().check('photos')).toBe(expected);
});

test.each(['photos', 'speech'] as const)('grants %s on Android without a prompt', async (name) => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await createPermissions().request(name)).toBe('granted');
  expect(request).not.toHaveBeenCalled();
});

test('reports a first refusal on Android as denied', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(request).mockResolvedValueOnce('denied');

  expect(await createPermissions().request('microphone')).toBe('denied');
});
