import { BackHandler } from 'react-native';
import { createBackButton } from './backButton';

test('listens for back presses until unsubscribed', () => {
  const listener = () => true;
  const remove = jest.fn();
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });

  const unsubscribe = createBackButton().subscribe(listener);
  unsubscribe();

  expect(BackHandler.addEventListener).toHaveBeenCalledWith('hardwareBackPress', listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
