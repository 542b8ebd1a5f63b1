import { useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ErrorScreen } from '@/components/ErrorScreen';
import { LockGuard } from '@/features/lock/LockGuard';
import { usePrivacyCover } from '@/features/lock/usePrivacyCover';
import { useOpenedStores } from '@/hooks/useOpenedStores';
import { StoresContext } from '@/hooks/useStores';
import { NewerSchemaError } from '@/systems/stores';
import { ThemeProvider } from '@/theme/ThemeProvider';
import type { Services } from '@/types/services';
import { Navigator } from './Navigator';

interface Props {
  services: Services;
}

/** Renders nothing until the database, and with it the lock state, has been read. */
function Launcher({ services, onRetry }: Props & { onRetry: () => void }) {
  const result = useOpenedStores(services);
  if (!result) {
    return null;
  }
  if ('error' in result) {
    const message =
      result.error instanceof NewerSchemaError
        ? 'They were saved by a newer version of Stillroom. Update the app to open them.'
        : 'Nothing has been deleted. Check that this device has free space, then try again.';
    return <ErrorScreen message={message} onRetry={onRetry} title="Couldn't open your shows" />;
  }
  return (
    <StoresContext value={result.stores}>
      <LockGuard>
        <Navigator />
      </LockGuard>
    </StoresContext>
  );
}

export function App({ services }: Props) {
  const [launchCount, setLaunchCount] = useState(0);
  usePrivacyCover(services.appStateMonitor);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <View className="flex-1 bg-background">
              <ErrorBoundary>
                <Launcher
                  key={launchCount}
                  onRetry={() => setLaunchCount(launchCount + 1)}
                  services={services}
                />
              </ErrorBoundary>
            </View>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
