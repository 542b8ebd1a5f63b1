import ImageOff from 'lucide-react-native/icons/image-off';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { KeepSavedCopiesButton } from '@/components/KeepSavedCopiesButton';
import type { Slide } from '@/types/entities';
import type { SlideCommands } from './useSlideCommands';

interface Props {
  slide: Slide;
  commands: SlideCommands;
}

export function UnavailablePhotoBanner({ slide, commands }: Props) {
  const hasSavedCopy = slide.photoStatus === 'missing';
  const reason = hasSavedCopy ? 'It is no longer in your library' : "It can't be opened";

  return (
    <Banner icon={ImageOff} message={`${reason}, so this slide is skipped when the show plays.`}>
      {hasSavedCopy && <KeepSavedCopiesButton />}
      <Button onPress={commands.replacePhoto} size="inline" title="Replace photo" variant="link" />
      <Button onPress={commands.removeSlide} size="inline" title="Remove" variant="danger" />
    </Banner>
  );
}
