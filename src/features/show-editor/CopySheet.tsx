import Plus from 'lucide-react-native/icons/plus';
import { FlatList, View } from 'react-native';
import { MenuItem } from '@/components/MenuItem';
import { Sheet } from '@/components/Sheet';
import { ShowRow } from '@/components/ShowRow';
import { Touchable } from '@/components/Touchable';
import { useOverlay } from '@/hooks/useOverlay';
import { useShowNavigation } from '@/hooks/useShowNavigation';
import { useStores } from '@/hooks/useStores';
import { formatCount } from '@/utils/format';

export function CopySheet({ slideIds }: { slideIds: readonly string[] }) {
  const { copyActions, openShow, showList } = useStores();
  const { showOpenToast } = useShowNavigation();
  const overlay = useOverlay();
  const source = openShow.getShow();
  const targets = showList
    .getShows()
    .filter(({ id, isLocked }) => id !== source?.id && (isLocked || !source?.isLocked));
  const slideCountText = formatCount(slideIds.length, 'slide');

  async function copySlides(targetShowId: string | null): Promise<void> {
    overlay.dismiss();
    const target = await copyActions.copySlidesToShow(slideIds, targetShowId);
    if (target) {
      showOpenToast(target.id, `${slideCountText} copied to '${target.title}'`);
    }
  }

  return (
    <Sheet isScrollable={false} title={`Copy ${slideCountText} to`}>
      <FlatList
        bounces={false}
        data={targets}
        ListHeaderComponent={
          <MenuItem
            detail={
              source?.isLocked
                ? 'Slides of a locked show can only go into a locked show'
                : undefined
            }
            icon={Plus}
            label={source?.isLocked ? 'New locked show' : 'New show'}
            onPress={() => copySlides(null)}
          />
        }
        renderItem={({ item }) => (
          <View className="border-divider border-t">
            <Touchable label={`Copy to ${item.title}`} onPress={() => copySlides(item.id)}>
              <ShowRow show={item} />
            </Touchable>
          </View>
        )}
        windowSize={5}
      />
    </Sheet>
  );
}
