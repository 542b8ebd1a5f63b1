import { View } from 'react-native';
import { PhotoImage } from '@/components/PhotoImage';
import type { Size } from '@/types/photoLibrary';

const LAYOUT_SCALE = 2;

interface Props {
  fileId: string;
  size: Size;
  onLoad: () => void;
  onError: () => void;
}

/**
 * Keeps a zoomed photo sharp. iOS decodes a file at its layout size, so the layout is enlarged.
 * Android would halve any image over 2048 px, so its resizing is off.
 */
export function DisplayPhoto({ size, ...imageProps }: Props) {
  const style = {
    width: size.width * LAYOUT_SCALE,
    height: size.height * LAYOUT_SCALE,
    transform: [{ scale: 1 / LAYOUT_SCALE }],
  };
  return (
    <View className="items-center justify-center" style={size}>
      <View style={style}>
        <PhotoImage resizeMethod="none" variant="display" {...imageProps} />
      </View>
    </View>
  );
}
