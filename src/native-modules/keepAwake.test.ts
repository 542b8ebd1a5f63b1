import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { createKeepAwake } from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('keeps the screen awake from activate until deactivate', () => {
  const keepAwake = createKeepAwake();

  keepAwake.activate();
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  keepAwake.deactivate();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
