import { useWindowDimensions, View } from 'react-native';
import { PhotoImage } from '@/components/PhotoImage';

const IMAGE_SIZE = 32;
const BLUR_RADIUS = 2;
/** Moves the blur's soft edges off the screen. */
const OVERSCAN = 1.3;

/**
 * Fills its parent with the photo's darkened colors. The image is blurred while small and then
 * enlarged, which costs almost nothing. The tint keeps white text legible over a white photo.
 */
export function PhotoBackdrop({ fileId }: { fileId: string | null }) {
  const { width, height } = useWindowDimensions();
  const scale = (Math.max(width, height) / IMAGE_SIZE) * OVERSCAN;
  return (
    <View
      aria-hidden
      className="absolute inset-0 items-center justify-center overflow-hidden bg-background"
    >
      {fileId && (
        <View style={{ width: IMAGE_SIZE, height: IMAGE_SIZE, transform: [{ scale }] }}>
          <PhotoImage blurRadius={BLUR_RADIUS} fileId={fileId} variant="lowResolution" />
        </View>
      )}
      <View className="absolute inset-0 bg-black/60" />
    </View>
  );
}
