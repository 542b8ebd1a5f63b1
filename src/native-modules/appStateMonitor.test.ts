import { DeviceEventEmitter as mockEmitter } from 'react-native';
import { createAppStateMonitor } from './appStateMonitor';
import NativePrivacyScreen from './specs/NativePrivacyScreen';

jest.mock('./specs/NativePrivacyScreen', () => ({
  onBackground: (listener: () => void) => mockEmitter.addListener('onBackground', listener),
  onActive: (listener: () => void) => mockEmitter.addListener('onActive', listener),
  startObserving: jest.fn(),
  revealContent: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('starts the native observer with the first subscription', () => {
  const monitor = createAppStateMonitor();
  expect(NativePrivacyScreen.startObserving).not.toHaveBeenCalled();

  monitor.subscribe(jest.fn());

  expect(NativePrivacyScreen.startObserving).toHaveBeenCalledTimes(1);
});

test('forwards the native events', () => {
  const listener = jest.fn();
  createAppStateMonitor().subscribe(listener);

  mockEmitter.emit('onBackground');
  mockEmitter.emit('onActive');

  expect(listener.mock.calls).toEqual([['background'], ['active']]);
});

test('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createAppStateMonitor().subscribe(listener);

  unsubscribe();
  mockEmitter.emit('onBackground');
  mockEmitter.emit('onActive');

  expect(listener).not.toHaveBeenCalled();
});

test('keeps the cover until revealContent is called', () => {
  const monitor = createAppStateMonitor();
  monitor.subscribe(jest.fn());
  mockEmitter.emit('onActive');
  expect(NativePrivacyScreen.revealContent).not.toHaveBeenCalled();

  monitor.revealContent();

  expect(NativePrivacyScreen.revealContent).toHaveBeenCalledTimes(1);
});
