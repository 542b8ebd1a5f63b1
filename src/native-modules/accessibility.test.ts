import { AccessibilityInfo } from 'react-native';
import { createAccessibility } from './accessibility';

test('listens for screen reader changes until unsubscribed', () => {
  const listener = jest.fn();
  const addEventListener = jest.mocked(AccessibilityInfo.addEventListener);

  const unsubscribe = createAccessibility().subscribeToScreenReader(listener);
  unsubscribe();

  expect(addEventListener).toHaveBeenCalledWith('screenReaderChanged', listener);
  expect(addEventListener.mock.results[0]?.value.remove).toHaveBeenCalledTimes(1);
});

test('announces a message', () => {
  createAccessibility().announce('Slide moved');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Slide moved');
});
