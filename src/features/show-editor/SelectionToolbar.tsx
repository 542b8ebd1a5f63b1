import { useValue } from '@legendapp/state/react';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import Tag from 'lucide-react-native/icons/tag';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { TagSheet } from '@/components/TagSheet';
import { Touchable } from '@/components/Touchable';
import { useOverlay } from '@/hooks/useOverlay';
import { useStores } from '@/hooks/useStores';
import { useToastOffset } from '@/hooks/useToastOffset';
import { formatCount } from '@/utils/format';
import { CopySheet } from './CopySheet';
import { DurationSheet } from './DurationSheet';
import { MoveSheet } from './MoveSheet';
import type { SlideSelection } from './slideSelection';

/** The actions of Select mode. The selection outlasts an edit, so that another can follow. */
export function SelectionToolbar({ selection }: { selection: SlideSelection }) {
  const { removal, slideActions, toasts } = useStores();
  const overlay = useOverlay();
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const slideIds = useValue(selection.getSelectedIds);
  const slideCountText = formatCount(slideIds.length, 'slide');
  useToastOffset(height);

  async function addTag(name: string): Promise<void> {
    if (await slideActions.addTag(slideIds, name)) {
      toasts.showToast({ message: `${slideCountText} tagged '${name}'` });
    }
  }

  function removeSlides(): void {
    removal.removeSlides(slideIds);
    selection.endSelection();
  }

  const actions = [
    {
      icon: Timer,
      title: 'Duration',
      run: () => overlay.present(<DurationSheet slideIds={slideIds} />),
    },
    {
      icon: Tag,
      title: 'Tag',
      run: () =>
        overlay.present(
          <TagSheet onSubmit={addTag} submitTitle="Add tag" title={`Tag ${slideCountText}`} />,
        ),
    },
    {
      icon: ArrowUpDown,
      title: 'Move',
      run: () => overlay.present(<MoveSheet slideIds={slideIds} />),
    },
    { icon: Copy, title: 'Copy', run: () => overlay.present(<CopySheet slideIds={slideIds} />) },
    { icon: Trash2, title: 'Remove', run: removeSlides, tone: 'danger' as const },
  ];

  return (
    <View
      className="w-full max-w-content self-center rounded-t-sheet border border-divider border-b-0 bg-surface"
      style={{ paddingBottom: bottom }}
    >
      <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        <AppText aria-live="polite" className="pt-2.5 text-center" size="footnote" tone="muted">
          {slideIds.length > 0 ? `${slideCountText} selected` : 'Select slides'}
        </AppText>
        <View className="flex-row flex-wrap px-2">
          {actions.map(({ icon, title, run, tone }) => (
            <Touchable
              className="min-h-14 min-w-14 grow items-center justify-center gap-1 px-2 py-2"
              disabled={slideIds.length === 0}
              key={title}
              label={title}
              onPress={run}
            >
              <Icon icon={icon} tone={tone} />
              <AppText size="caption" tone={tone} weight="medium">
                {title}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}
