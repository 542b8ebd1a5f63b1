import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { FrostedView } from '@/components/FrostedView';
import { Icon } from '@/components/Icon';

export function Notice({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View className="max-w-full self-center" pointerEvents="none">
      <FrostedView className="rounded-card px-3 py-1.5">
        <View className="flex-row items-center gap-2">
          <Icon icon={icon} size={14} tone="white" />
          <AppText className="shrink" size="footnote" tone="white">
            {text}
          </AppText>
        </View>
      </FrostedView>
    </View>
  );
}
