import Copy from 'lucide-react-native/icons/copy';
import Images from 'lucide-react-native/icons/images';
import Play from 'lucide-react-native/icons/play';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { MenuItem } from '@/components/MenuItem';
import { Sheet } from '@/components/Sheet';
import { useOverlay } from '@/hooks/useOverlay';
import type { Slide } from '@/types/entities';
import { isPhotoUnavailable } from '@/utils/slideAvailability';
import type { SlideCommands } from './useSlideCommands';

interface Props {
  commands: SlideCommands;
  slide: Slide;
}

export function SlideMenu({ commands, slide }: Props) {
  const overlay = useOverlay();
  const photoItemProps = isPhotoUnavailable(slide) && {
    disabled: true,
    detail: 'Photo unavailable',
  };

  function runCommand(command: () => Promise<void>): void {
    overlay.dismiss();
    void command();
  }

  return (
    <Sheet title="Slide options">
      <MenuItem
        {...photoItemProps}
        icon={Star}
        label="Use as cover"
        onPress={() => runCommand(commands.setAsCover)}
      />
      <MenuItem icon={Copy} label="Duplicate" onPress={() => runCommand(commands.duplicateSlide)} />
      <MenuItem
        icon={Images}
        label="Replace photo"
        onPress={() => runCommand(commands.replacePhoto)}
      />
      <MenuItem
        {...photoItemProps}
        icon={Play}
        label="Play from here"
        onPress={() => runCommand(commands.playFromSlide)}
      />
      <MenuItem
        icon={Trash2}
        isDestructive
        label="Remove"
        onPress={() => runCommand(commands.removeSlide)}
      />
    </Sheet>
  );
}
