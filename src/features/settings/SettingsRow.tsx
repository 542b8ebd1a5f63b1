import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';

export interface SettingsRowProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  /** The control or indicator at the end of the row. */
  children?: ReactNode;
}

export function SettingsRow({ icon, title, detail, children }: SettingsRowProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-1.5">
      <View className="h-8 w-8 items-center justify-center rounded-thumbnail bg-control">
        <Icon icon={icon} size={18} />
      </View>
      <View className="flex-1 py-1">
        <AppText>{title}</AppText>
        {detail && (
          <AppText size="footnote" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
