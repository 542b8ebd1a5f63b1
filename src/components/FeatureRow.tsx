import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  title: string;
  description: string;
}

export function FeatureRow({ icon, title, description }: Props) {
  return (
    <View accessible className="flex-row gap-3.5">
      <View className="h-10 w-10 items-center justify-center rounded-cover bg-surface">
        <Icon icon={icon} tone="link" />
      </View>
      <View className="flex-1 justify-center">
        <AppText size="callout" weight="semibold">
          {title}
        </AppText>
        <AppText size="footnote" tone="muted">
          {description}
        </AppText>
      </View>
    </View>
  );
}
