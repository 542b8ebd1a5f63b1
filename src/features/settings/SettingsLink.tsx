import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

export function SettingsLink({
  onPress,
  children = <Icon icon={ChevronRight} size={18} tone="muted" />,
  ...rowProps
}: SettingsRowProps & { onPress: () => void }) {
  return (
    <Touchable aria-valuetext={rowProps.detail} label={rowProps.title} onPress={onPress}>
      <SettingsRow {...rowProps}>{children}</SettingsRow>
    </Touchable>
  );
}
