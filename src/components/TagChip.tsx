import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  name: string;
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

export function TagChip({ name, label, icon, onPress }: Props) {
  return (
    <Touchable className="min-h-11 max-w-full justify-center py-1" label={label} onPress={onPress}>
      <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-control px-3">
        <AppText className="shrink" numberOfLines={1} size="footnote" weight="medium">
          {name}
        </AppText>
        {icon && <Icon icon={icon} size={14} />}
      </View>
    </Touchable>
  );
}
