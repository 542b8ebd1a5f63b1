import Layers from 'lucide-react-native/icons/layers';
import Tag from 'lucide-react-native/icons/tag';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { RowText } from '@/components/RowText';
import { Touchable } from '@/components/Touchable';
import { useShowNavigation } from '@/hooks/useShowNavigation';
import type { TagSummary } from '@/types/entities';
import { formatCount } from '@/utils/format';

interface Props {
  tag: TagSummary;
  onSearch: (query: string) => void;
}

export function TagResultRow({ tag: { name, slideCount }, onSearch }: Props) {
  const { groupByTag } = useShowNavigation();
  const summary = formatCount(slideCount, 'slide');
  return (
    <View className="flex-row items-center gap-3 px-4">
      <Touchable
        aria-valuetext={summary}
        className="flex-1 flex-row items-center gap-3 py-2"
        label={`Search for ${name}`}
        onPress={() => onSearch(name)}
      >
        <View className="h-13 w-13 items-center justify-center rounded-thumbnail bg-surface">
          <Icon icon={Tag} tone="link" />
        </View>
        <RowText summary={summary} title={name} />
      </Touchable>
      <Button
        icon={Layers}
        label={`Group ${name} into a show`}
        onPress={() => groupByTag(name)}
        size="small"
        title="Group"
        variant="surface"
      />
    </View>
  );
}
