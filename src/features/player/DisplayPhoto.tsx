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

/** A phone decodes a file at its layout size, so a larger layout keeps a zoomed photo sharp. */
export function DisplayPhoto({ size, ...imageProps }: Props) {
  const style = {
    width: size.width * LAYOUT_SCALE,
    height: size.height * LAYOUT_SCALE,
    transform: [{ scale: 1 / LAYOUT_SCALE }],
  };
  return (
    <View className="items-center justify-center" style={size}>
      <View style={style}>
        <PhotoImage variant="display" {...imageProps} />
      </View>
    </View>
  );
}
