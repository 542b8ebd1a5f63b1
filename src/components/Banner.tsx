import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  icon: LucideIcon;
  message: string;
  onDismiss?: () => void;
  /** Inline buttons below the message. */
  children: ReactNode;
}

export function Banner({ icon, message, onDismiss, children }: Props) {
  return (
    <View className="flex-row items-start rounded-card bg-surface pl-4">
      <View className="pt-3.5">
        <Icon icon={icon} tone="muted" />
      </View>
      <View className="flex-1 px-3 pt-3.5">
        <AppText size="callout">{message}</AppText>
        <View className="flex-row flex-wrap gap-x-5">{children}</View>
      </View>
      {onDismiss && (
        <IconButton icon={X} iconSize={18} label="Dismiss" onPress={onDismiss} variant="plain" />
      )}
    </View>
  );
}
