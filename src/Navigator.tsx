import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { OpenShowGate } from '@/components/OpenShowGate';
import { OverlayHost } from '@/components/OverlayHost';
import { ToastHost } from '@/components/ToastHost';
import { PaywallScreen } from '@/features/paywall/PaywallScreen';
import { usePaywallPresentation } from '@/features/paywall/usePaywallPresentation';
import { PlayerScreen } from '@/features/player/PlayerScreen';
import { SearchScreen } from '@/features/search/SearchScreen';
import { PrivacyScreen } from '@/features/settings/PrivacyScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { ShowEditorScreen } from '@/features/show-editor/ShowEditorScreen';
import { ShowListScreen } from '@/features/show-list/ShowListScreen';
import { SlideEditorScreen } from '@/features/slide-editor/SlideEditorScreen';
import { useOverlay } from '@/hooks/useOverlay';
import { usePhotoAccessDialog } from '@/hooks/usePhotoAccessDialog';
import { useStores } from '@/hooks/useStores';
import { useColors, useStatusBarStyle } from '@/theme/ThemeProvider';
import { isShowRoute, type RouteParameters } from '@/types/routes';

const Stack = createNativeStackNavigator<RouteParameters>();

function renderInOpenShow({ children }: { children: ReactNode }) {
  return <OpenShowGate>{children}</OpenShowGate>;
}

// Every screen uses the card presentation: a native modal would draw above the lock screen.
function Screens() {
  const { showAccess } = useStores();
  const overlay = useOverlay();
  const isMotionReduced = useReducedMotion();
  const statusBarStyle = useStatusBarStyle();
  usePaywallPresentation();
  usePhotoAccessDialog();

  return (
    <Stack.Navigator
      screenListeners={{
        state: ({ data }) => {
          overlay.dismiss();
          if (!data.state.routes.some(({ name }) => isShowRoute(name))) {
            showAccess.closeShow();
          }
        },
      }}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        // A swipe from anywhere would compete with sliders and swipeable rows.
        fullScreenGestureEnabled: false,
        navigationBarHidden: false,
        statusBarHidden: false,
        statusBarStyle,
      }}
    >
      <Stack.Screen component={ShowListScreen} name="ShowList" />
      <Stack.Screen component={SearchScreen} name="Search" />
      <Stack.Group screenLayout={renderInOpenShow}>
        <Stack.Screen component={ShowEditorScreen} name="ShowEditor" />
        <Stack.Screen component={SlideEditorScreen} name="SlideEditor" />
        <Stack.Screen
          component={PlayerScreen}
          name="Player"
          options={{ animation: 'fade', gestureEnabled: false, autoHideHomeIndicator: true }}
        />
      </Stack.Group>
      <Stack.Screen component={SettingsScreen} name="Settings" />
      <Stack.Screen component={PrivacyScreen} name="Privacy" />
      <Stack.Screen
        component={PaywallScreen}
        name="Paywall"
        options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
      />
    </Stack.Navigator>
  );
}

export function Navigator() {
  const { background } = useColors();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <ToastHost>
        <OverlayHost>
          <Screens />
        </OverlayHost>
      </ToastHost>
    </NavigationContainer>
  );
}
