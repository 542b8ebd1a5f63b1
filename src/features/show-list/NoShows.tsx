import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';

export function NoShows({ onCreate }: { onCreate: () => void }) {
  return (
    <View className="grow">
      <EmptyState
        icon={Images}
        message="Pick a few photos, add your words or your voice, and keep them to yourself."
        title="No shows yet"
      >
        <Button icon={Plus} onPress={onCreate} title="Create your first show" />
      </EmptyState>
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon icon={ShieldCheck} size={14} tone="muted" />
        <AppText className="shrink" size="footnote" tone="muted">
          All data stays on this device
        </AppText>
      </View>
    </View>
  );
}
