import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useOverlay } from '@/hooks/useOverlay';
import type { NarrationController } from '@/systems/narration/narrationController';
import type { Slide } from '@/types/entities';

const FILLED_PROPS = { className: 'grow', size: 'small' } as const;
const RECORD_PROPS = { ...FILLED_PROPS, icon: Mic, title: 'Record', variant: 'secondary' } as const;
const STOP_PROPS = {
  ...FILLED_PROPS,
  icon: Square,
  isIconFilled: true,
  title: 'Stop',
  variant: 'destructive',
} as const;
const RE_RECORD_PROPS = { icon: Mic, size: 'inline', title: 'Re-record', variant: 'link' } as const;

interface Props {
  slide: Slide;
  controller: NarrationController;
  isRecording: boolean;
  isBusy: boolean;
  isDenied: boolean;
}

export function NarrationButtons({ slide, controller, isRecording, isBusy, isDenied }: Props) {
  const overlay = useOverlay();
  const startProps = slide.narration ? RE_RECORD_PROPS : RECORD_PROPS;

  function confirmDeletion(): void {
    overlay.present(
      <Dialog
        confirmTitle="Delete"
        isDestructive
        message="The recording will be gone for good. The slide stays in the show."
        onConfirm={() => controller.deleteNarration(slide.id)}
        title="Delete this narration?"
      />,
    );
  }

  return (
    <View className="flex-row flex-wrap justify-between gap-x-6">
      {/* One button in every state, so that a double tap cannot start and then stop. */}
      <Button
        {...(isRecording ? STOP_PROPS : startProps)}
        disabled={isDenied}
        isBusy={isBusy}
        onPress={isRecording ? controller.stopAudio : () => controller.startRecording(slide.id)}
      />
      {slide.narration && !isRecording && (
        <Button
          icon={Trash2}
          label="Delete narration"
          onPress={confirmDeletion}
          size="inline"
          title="Delete"
          variant="danger"
        />
      )}
    </View>
  );
}
