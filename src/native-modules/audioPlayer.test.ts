import { DeviceEventEmitter } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import { createAudioPlayer } from './audioPlayer';
import { NativeAudioSession } from './specs/NativeAudioSession';

jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));
jest.mock('./specs/NativeAudioSession', () => {
  const { DeviceEventEmitter: emitter } = require('react-native');
  return {
    NativeAudioSession: {
      activate: jest.fn(),
      deactivate: jest.fn(),
      setMonitoringEnabled: jest.fn(),
      onInterruption: (listener: () => void) => emitter.addListener('interruption', listener),
      onHeadphonesDisconnect: (listener: () => void) =>
        emitter.addListener('headphonesDisconnect', listener),
    },
  };
});

const PATH = '/narration/first.m4a';

function setUpPlayer() {
  const sound = {
    startPlayer: jest.fn(),
    stopPlayer: jest.fn(),
    pausePlayer: jest.fn(),
    resumePlayer: jest.fn(),
    setVolume: jest.fn(),
    addPlaybackEndListener: jest.fn(),
  };
  (createSound as jest.Mock).mockReturnValue(sound);
  const emitEnd = () => sound.addPlaybackEndListener.mock.lastCall[0]();
  return { player: createAudioPlayer(), sound, emitEnd };
}

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

afterEach(() => jest.clearAllMocks());

test('plays the file and reports its end once', async () => {
  const { player, sound, emitEnd } = setUpPlayer();
  const onEnd = jest.fn();

  await player.play(PATH, onEnd);
  emitEnd();
  emitEnd();

  expect(sound.startPlayer).toHaveBeenCalledWith(PATH);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('ignores the end of a file that is being replaced', async () => {
  const { player, emitEnd } = setUpPlayer();
  const onEnd = jest.fn();
  await player.play(PATH, onEnd);

  const playPromise = player.play('/narration/second.m4a', onEnd);
  emitEnd();
  await playPromise;

  expect(onEnd).not.toHaveBeenCalled();
});

test('ignores the end of a stopped file', async () => {
  const { player, emitEnd } = setUpPlayer();
  const onEnd = jest.fn();
  await player.play(PATH, onEnd);

  await player.stop();
  emitEnd();

  expect(onEnd).not.toHaveBeenCalled();
});

test('pauses only after a slow start has finished', async () => {
  const { player, sound } = setUpPlayer();
  let finishStart = () => {};
  sound.startPlayer.mockReturnValue(new Promise<void>((resolve) => (finishStart = resolve)));

  player.play(PATH, jest.fn());
  const pausePromise = player.pause();
  await flushPromises();
  expect(sound.pausePlayer).not.toHaveBeenCalled();

  finishStart();
  await pausePromise;
  expect(sound.pausePlayer).toHaveBeenCalledTimes(1);
});

test('pause does nothing if no file is loaded', async () => {
  const { player, sound } = setUpPlayer();

  await player.pause();

  expect(sound.pausePlayer).not.toHaveBeenCalled();
});

test('resume does not replay a finished file', async () => {
  const { player, sound, emitEnd } = setUpPlayer();
  await player.play(PATH, jest.fn());

  emitEnd();
  await player.resume();

  expect(sound.resumePlayer).not.toHaveBeenCalled();
});

test('resume stays silent while a call holds the audio session', async () => {
  const { player, sound } = setUpPlayer();
  await player.play(PATH, jest.fn());
  await player.pause();
  jest.mocked(NativeAudioSession.activate).mockRejectedValueOnce(new Error('Call in progress'));

  await expect(player.resume()).rejects.toThrow('Call in progress');
  expect(sound.resumePlayer).not.toHaveBeenCalled();

  await player.resume();
  expect(sound.resumePlayer).toHaveBeenCalledTimes(1);
});

test('sets the volume before any file is loaded', async () => {
  const { player, sound } = setUpPlayer();

  await player.setVolume(0.3);

  expect(sound.setVolume).toHaveBeenCalledWith(0.3);
});

test('rejects an unplayable file and releases the audio session', async () => {
  const { player, sound } = setUpPlayer();
  sound.startPlayer.mockRejectedValue(new Error('No such file'));

  await expect(player.play(PATH, jest.fn())).rejects.toThrow('No such file');

  expect(NativeAudioSession.deactivate).toHaveBeenCalledWith('player');
});

test('without a subscriber, holds the audio session until the file ends', async () => {
  const { player, emitEnd } = setUpPlayer();
  await player.play(PATH, jest.fn());
  expect(NativeAudioSession.deactivate).not.toHaveBeenCalled();

  emitEnd();
  await flushPromises();
  expect(NativeAudioSession.deactivate).toHaveBeenCalledWith('player');
});

test('with a subscriber, holds the audio session until it unsubscribes', async () => {
  const { player } = setUpPlayer();
  const unsubscribe = player.subscribeToInterruptions(jest.fn());
  await player.play(PATH, jest.fn());
  await player.stop();
  expect(NativeAudioSession.deactivate).not.toHaveBeenCalled();

  unsubscribe();
  await flushPromises();
  expect(NativeAudioSession.deactivate).toHaveBeenCalledWith('player');
});

test("a show without narration does not pause other apps' audio", async () => {
  const { player } = setUpPlayer();

  player.subscribeToInterruptions(jest.fn());
  await player.pause();
  await player.resume();
  await player.stop();

  expect(NativeAudioSession.activate).not.toHaveBeenCalled();
});

test('monitors until the last subscriber unsubscribes', () => {
  const { player } = setUpPlayer();
  const unsubscribeFirst = player.subscribeToInterruptions(jest.fn());
  const unsubscribeSecond = player.subscribeToInterruptions(jest.fn());

  unsubscribeFirst();
  expect(NativeAudioSession.setMonitoringEnabled).toHaveBeenLastCalledWith(true);

  unsubscribeSecond();
  expect(NativeAudioSession.setMonitoringEnabled).toHaveBeenLastCalledWith(false);
});

test('unsubscribing twice does not affect another subscriber', () => {
  const { player } = setUpPlayer();
  const unsubscribe = player.subscribeToInterruptions(jest.fn());
  player.subscribeToInterruptions(jest.fn());

  unsubscribe();
  unsubscribe();

  expect(NativeAudioSession.setMonitoringEnabled).toHaveBeenLastCalledWith(true);
});

test.each(['interruption', 'headphonesDisconnect'])('reports %s while subscribed', (eventName) => {
  const { player } = setUpPlayer();
  const listener = jest.fn();
  const unsubscribe = player.subscribeToInterruptions(listener);

  DeviceEventEmitter.emit(eventName);
  unsubscribe();
  DeviceEventEmitter.emit(eventName);

  expect(listener).toHaveBeenCalledTimes(1);
});
