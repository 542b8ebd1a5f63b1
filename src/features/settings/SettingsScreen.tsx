import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { VoiceCommandsSheet } from '@/components/VoiceCommandsSheet';
import { useOverlay } from '@/hooks/useOverlay';
import { useStores } from '@/hooks/useStores';
import { AppLockRow } from './AppLockRow';
import { DefaultDurationRow } from './DefaultDurationRow';
import { SettingsGroup } from './SettingsGroup';
import { SettingsLink } from './SettingsLink';
import { SubscriptionGroup } from './SubscriptionGroup';
import { VersionLine } from './VersionLine';

export function SettingsScreen() {
  const { purchases } = useStores();
  const navigation = useNavigation();
  const overlay = useOverlay();

  return (
    <Screen>
      <NavigationBar />
      <ScrollContent className="gap-5">
        <AppText className="-mb-1" role="heading" size="title" weight="semibold">
          Settings
        </AppText>
        <SettingsGroup title="Privacy">
          <AppLockRow />
        </SettingsGroup>
        <SettingsGroup title="Shows">
          <DefaultDurationRow />
          <SettingsLink
            icon={AudioLines}
            onPress={() => overlay.present(<VoiceCommandsSheet />)}
            title="Voice commands"
          />
        </SettingsGroup>
        <SubscriptionGroup />
        <View accessible className="flex-row gap-3 rounded-card bg-surface p-4">
          <Icon icon={ShieldCheck} size={22} tone="link" />
          <View className="flex-1 gap-1">
            <AppText weight="semibold">All data stays on this device</AppText>
            <AppText size="footnote" tone="muted">
              No account, no cloud, no tracking. Shows are left out of phone backups, so they don't
              move to a new phone.
            </AppText>
          </View>
        </View>
        <SettingsGroup title="About">
          <SettingsLink
            icon={EyeOff}
            onPress={() => navigation.navigate('Privacy')}
            title="Privacy"
          />
          <SettingsLink icon={FileText} onPress={purchases.openTerms} title="Terms" />
        </SettingsGroup>
        <VersionLine />
      </ScrollContent>
    </Screen>
  );
}
