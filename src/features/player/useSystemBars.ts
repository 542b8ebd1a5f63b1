import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useStores } from '@/hooks/useStores';
import { useStatusBarStyle } from '@/theme/ThemeProvider';
import type { RouteParameters } from '@/types/routes';

/** The bars belong to the player's screen even while the lock screen covers it, so they revert. */
export function useSystemBars(isStatusBarVisible: boolean): void {
  const navigation = useNavigation<NativeStackNavigationProp<RouteParameters, 'Player'>>();
  const isLocked = useValue(useStores().lock.isLocked);
  const themeStyle = useStatusBarStyle();

  useEffect(() => {
    navigation.setOptions({
      navigationBarHidden: !isLocked,
      statusBarHidden: !isLocked && !isStatusBarVisible,
      statusBarStyle: isLocked ? themeStyle : 'light',
    });
  }, [isLocked, isStatusBarVisible, navigation, themeStyle]);
}
