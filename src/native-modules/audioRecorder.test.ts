import { DeviceEventEmitter } from 'react-native';
import { createSound, type RecordBackType } from 'react-native-nitro-sound';
import { createAudioRecorder } from './audioRecorder';
import { NativeAudioSession } from './specs/NativeAudioSession';

jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));
jest.mock('./specs/NativeAudioSession', () => {
  const { DeviceEventEmitter: emitter } = require('react-native');
  return {
    NativeAudioSession: {
      activate: jest.fn(),
      deactivate: jest.fn(),
      getDurationMs: jest.fn(async () => 6000.4),
      onInterruption: (listener: () => void) => emitter.addListener('interruption', listener),
    },
  };
});

const PATH = '/narration/new.m4a';

function setUpRecorder() {
  const sound = {
    startRecorder: jest.fn(),
    stopRecorder: jest.fn(async () => `file://${PATH}`),
    setSubscriptionDuration: jest.fn(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
  };
  (createSound as jest.Mock).mockReturnValue(sound);
  return {
    recorder: createAudioRecorder(),
    sound,
    listener: { onProgress: jest.fn(), onInterruption: jest.fn() },
    emitProgress: (event: RecordBackType) => sound.addRecordBackListener.mock.lastCall[0](event),
  };
}

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

afterEach(() => jest.clearAllMocks());

test('records mono audio with metering to the given path', async () => {
  const { recorder, sound, listener } = setUpRecorder();

  await recorder.start(PATH, listener);

  expect(sound.startRecorder).toHaveBeenCalledWith(PATH, { AudioQuality: 'medium' }, true);
});

test.each([
  [-160, 0],
  [-25, 0.5],
  [3, 1],
  [undefined, 0],
])('reports metering of %s dB as level %s', async (currentMetering, expectedLevel) => {
  const { recorder, listener, emitProgress } = setUpRecorder();
  await recorder.start(PATH, listener);

  emitProgress({ currentPosition: 1200, currentMetering });

  expect(listener.onProgress).toHaveBeenCalledWith(1200, expectedLevel);
});

test("stop returns the file's duration in whole milliseconds", async () => {
  const { recorder, listener } = setUpRecorder();
  await recorder.start(PATH, listener);

  expect(await recorder.stop()).toBe(6000);
  expect(NativeAudioSession.getDurationMs).toHaveBeenCalledWith(PATH);
});

test('stop rejects if the file is unreadable', async () => {
  const { recorder, listener } = setUpRecorder();
  await recorder.start(PATH, listener);
  jest.mocked(NativeAudioSession.getDurationMs).mockRejectedValueOnce(new Error('Unreadable'));

  await expect(recorder.stop()).rejects.toThrow('Unreadable');
});

test('stops only after a slow start has finished', async () => {
  const { recorder, sound, listener } = setUpRecorder();
  let finishStart = () => {};
  sound.startRecorder.mockReturnValue(new Promise<void>((resolve) => (finishStart = resolve)));

  recorder.start(PATH, listener);
  const stopPromise = recorder.stop();
  await flushPromises();
  expect(sound.stopRecorder).not.toHaveBeenCalled();

  finishStart();
  await stopPromise;
  expect(sound.stopRecorder).toHaveBeenCalledTimes(1);
});

test('reports a repeated interruption once', async () => {
  const { recorder, listener } = setUpRecorder();
  await recorder.start(PATH, listener);

  DeviceEventEmitter.emit('interruption');
  DeviceEventEmitter.emit('interruption');

  expect(listener.onInterruption).toHaveBeenCalledTimes(1);
});

test('finalizes the file of an interrupted recording', async () => {
  const { recorder, sound, listener } = setUpRecorder();
  await recorder.start(PATH, listener);

  DeviceEventEmitter.emit('interruption');

  expect(await recorder.stop()).toBe(6000);
  expect(sound.stopRecorder).toHaveBeenCalledTimes(1);
});

test('reports nothing after stop', async () => {
  const { recorder, listener, emitProgress } = setUpRecorder();
  await recorder.start(PATH, listener);
  await recorder.stop();

  emitProgress({ currentPosition: 6100 });
  DeviceEventEmitter.emit('interruption');

  expect(listener.onProgress).not.toHaveBeenCalled();
  expect(listener.onInterruption).not.toHaveBeenCalled();
});

test('does not record while a call holds the audio session', async () => {
  const { recorder, sound, listener } = setUpRecorder();
  jest.mocked(NativeAudioSession.activate).mockRejectedValueOnce(new Error('Call in progress'));

  await expect(recorder.start(PATH, listener)).rejects.toThrow('Call in progress');

  expect(sound.startRecorder).not.toHaveBeenCalled();
});

test('can start again after a failed start', async () => {
  const { recorder, sound, listener } = setUpRecorder();
  sound.startRecorder.mockRejectedValueOnce(new Error('Disk full'));
  await expect(recorder.start(PATH, listener)).rejects.toThrow('Disk full');

  await recorder.start(PATH, listener);

  expect(sound.startRecorder).toHaveBeenCalledTimes(2);
});

test('releases the audio session after a failed stop', async () => {
  const { recorder, sound, listener } = setUpRecorder();
  await recorder.start(PATH, listener);
  sound.stopRecorder.mockRejectedValueOnce(new Error('No audio data'));

  await expect(recorder.stop()).rejects.toThrow('No audio data');

  expect(NativeAudioSession.deactivate).toHaveBeenCalledWith('recorder');
});

test('rejects a second start while recording', async () => {
  const { recorder, listener } = setUpRecorder();
  await recorder.start(PATH, listener);

  await expect(recorder.start('/narration/other.m4a', listener)).rejects.toThrow('in progress');
});

test('rejects stop without a recording', async () => {
  const { recorder } = setUpRecorder();

  await expect(recorder.stop()).rejects.toThrow('no recording');
});
