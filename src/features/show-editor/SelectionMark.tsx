import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <View
      className={`mr-4 ml-2 h-6 w-6 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'border-2 border-muted'}`}
    >
      {isSelected && <Icon icon={Check} size={16} tone="white" />}
    </View>
  );
}
