import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';

interface Props {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: Props) {
  return (
    <View className="gap-2">
      <AppText className="px-4" role="heading" size="footnote" tone="muted" weight="medium">
        {title}
      </AppText>
      <View className="overflow-hidden rounded-card bg-surface">
        {Children.map(Children.toArray(children), (row, index) => (
          <View className={index > 0 ? 'border-divider border-t' : ''}>{row}</View>
        ))}
      </View>
    </View>
  );
}
