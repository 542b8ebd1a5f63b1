import { AppText } from './AppText';
import { FrostedView } from './FrostedView';

interface Props {
  caption: string;
  numberOfLines?: number;
}

/** Renders nothing for a blank caption. */
export function CaptionLabel({ caption, numberOfLines }: Props) {
  if (caption.trim() === '') {
    return null;
  }
  return (
    <FrostedView className="max-w-content self-center rounded-cover px-3.5 py-2">
      <AppText className="text-center" numberOfLines={numberOfLines} tone="white" weight="medium">
        {caption}
      </AppText>
    </FrostedView>
  );
}
