import { useValue } from '@legendapp/state/react';
import { View } from 'react-native';
import { LockSwitch } from '@/components/LockSwitch';
import { useStores } from '@/hooks/useStores';

/** Renders nothing if no show is locked. */
export function IncludeLockedSwitch() {
  const { search, showList } = useStores();
  const hasLockedShows = useValue(() => showList.getShows().some(({ isLocked }) => isLocked));
  const includesLocked = useValue(search.includesLocked$);
  if (!hasLockedShows) {
    return null;
  }
  return (
    <View className="px-4 pt-2">
      <LockSwitch
        isOn={includesLocked}
        label="Include locked shows"
        onToggle={() => search.setIncludesLocked(!includesLocked)}
      />
    </View>
  );
}
