import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon?: LucideIcon;
  /** A second line, such as the reason why the item is disabled. */
  detail?: string;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

/** A row of a `Sheet`. */
export function MenuItem({ icon, detail, isDestructive = false, trailing, ...props }: Props) {
  const enabledTone = isDestructive ? 'danger' : 'foreground';
  const tone = props.disabled ? 'muted' : enabledTone;
  return (
    <View className="border-divider border-t">
      <Touchable
        accessibilityHint={detail}
        className="min-h-14 flex-row items-center gap-4 px-4 py-2"
        isDimmedWhenDisabled={false}
        {...props}
      >
        {icon && <Icon icon={icon} tone={tone} />}
        <View className="flex-1">
          <AppText tone={tone}>{props.label}</AppText>
          {detail && (
            <AppText size="footnote" tone="muted">
              {detail}
            </AppText>
          )}
        </View>
        {trailing}
      </Touchable>
    </View>
  );
}
