import Layers from 'lucide-react-native/icons/layers';
import Mic from 'lucide-react-native/icons/mic';
import Repeat from 'lucide-react-native/icons/repeat';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Tag from 'lucide-react-native/icons/tag';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { MenuItem } from '@/components/MenuItem';
import { Sheet } from '@/components/Sheet';
import { TagSheet } from '@/components/TagSheet';
import { VoiceCommandsSheet } from '@/components/VoiceCommandsSheet';
import { useOverlay } from '@/hooks/useOverlay';
import { useShowNavigation } from '@/hooks/useShowNavigation';
import { useStores } from '@/hooks/useStores';
import type { PlaybackController } from '@/systems/playback/playbackController';
import { tagSlide } from '@/systems/playback/tagSlide';
import { OptionSwitch } from './OptionSwitch';
import { PlaybackHold } from './PlaybackHold';

interface Props {
  playback: PlaybackController;
  isVoiceAvailable: boolean;
}

export function PlayerMenu({ playback, isVoiceAvailable }: Props) {
  const stores = useStores();
  const overlay = useOverlay();
  const { groupByTag } = useShowNavigation();
  const isMotionReduced = useReducedMotion();

  function presentSheet(sheet: ReactElement): void {
    overlay.present(<PlaybackHold playback={playback}>{sheet}</PlaybackHold>);
  }

  function handleTag(): void {
    const slideId = playback.getState().visibleSlideId;
    if (slideId !== null) {
      presentSheet(
        <TagSheet
          onSubmit={(tagName) => tagSlide(stores, slideId, tagName)}
          submitTitle="Add tag"
          title="Tag this slide"
        />,
      );
    }
  }

  function handleGroup(): void {
    presentSheet(<TagSheet onSubmit={groupByTag} submitTitle="Create show" title="Group by tag" />);
  }

  return (
    <PlaybackHold playback={playback}>
      <Sheet title="Options">
        <MenuItem icon={Tag} label="Tag this slide" onPress={handleTag} />
        <MenuItem
          detail="Make a show of every slide with a tag"
          icon={Layers}
          label="Group by tag"
          onPress={handleGroup}
        />
        <OptionSwitch icon={Repeat} label="Loop" setting="loopEnabled" />
        <OptionSwitch icon={Shuffle} label="Shuffle" setting="shuffleEnabled" />
        <OptionSwitch
          disabledReason={isMotionReduced ? 'Off while Reduce Motion is on' : undefined}
          icon={ZoomIn}
          label="Pan and zoom"
          setting="panAndZoomEnabled"
        />
        {isVoiceAvailable && (
          <MenuItem
            icon={Mic}
            label="What you can say"
            onPress={() => presentSheet(<VoiceCommandsSheet />)}
          />
        )}
      </Sheet>
    </PlaybackHold>
  );
}
