import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { useServices } from '@/hooks/useStores';
import type { ShowSummary } from '@/types/entities';
import { Icon } from './Icon';
import { PhotoImage } from './PhotoImage';

interface Props {
  show: ShowSummary;
  size: number;
}

/** A locked show loads only the 16 px variant, so nothing depends on the blur being drawn. */
export function ShowCover({ show: { coverFileId, isLocked }, size }: Props) {
  const { BlurView } = useServices();
  const isSmall = size < 100;
  return (
    <View
      className={`items-center justify-center overflow-hidden bg-control ${isSmall ? 'rounded-thumbnail' : 'rounded-cover'}`}
      style={{ width: size, height: size }}
    >
      {coverFileId && (
        <View className="absolute inset-0">
          <PhotoImage fileId={coverFileId} variant={isLocked ? 'lowResolution' : 'thumbnail'} />
          {isLocked && <BlurView />}
        </View>
      )}
      {isLocked && (
        <View
          className={`items-center justify-center rounded-full border border-white/15 bg-neutral-900/60 ${isSmall ? 'h-7 w-7' : 'h-11 w-11'}`}
        >
          <Icon icon={Lock} size={isSmall ? 14 : 20} tone="white" />
        </View>
      )}
      {!isLocked && !coverFileId && <Icon icon={Images} size={isSmall ? 20 : 32} tone="muted" />}
    </View>
  );
}
