import { BlurView as LibraryBlurView } from '@react-native-community/blur';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { BlurView } from './BlurView';

jest.mock('@react-native-community/blur', () => ({ BlurView: jest.fn(() => null) }));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', 1],
  ['android', 0],
] as const)("on %s, renders the library's view %i times", (platform, renderCount) => {
  jest.replaceProperty(Platform, 'OS', platform);

  render(<BlurView />);

  expect(LibraryBlurView).toHaveBeenCalledTimes(renderCount);
});
