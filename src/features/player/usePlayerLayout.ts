import { useValue } from '@legendapp/state/react';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFontScale } from '@/hooks/useFontScale';
import { useStores } from '@/hooks/useStores';
import { useToastOffset } from '@/hooks/useToastOffset';
import type { Photo } from '@/types/entities';
import { getFittedSize } from './photoLayout';

const GAP = 12;
const STATUS_LINE_HEIGHT = 52;
/** The height of a two-line toast at the default text size, with its margin. */
const TOAST_HEIGHT = 72;
/** A long caption in large text scrolls rather than hide the whole photo. */
const MAX_CAPTION_HEIGHT_RATIO = 0.4;
/** The buttons bring their own contrast, so a bar may overlap the photo by this much untinted. */
const OVERLAP_TOLERANCE = 16;

interface Options {
  photo: Photo | null;
  areControlsVisible: boolean;
  isListening: boolean;
}

/** Positions the caption and the toasts clear of the bars, whose heights depend on the text size. */
export function usePlayerLayout({ photo, areControlsVisible, isListening }: Options) {
  const { toasts } = useStores();
  const frame = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const hasToast = useValue(() => toasts.getToast() !== null);
  const [topBarHeight, setTopBarHeight] = useState(0);
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  const [listeningBarHeight, setListeningBarHeight] = useState(0);

  const photoSize = getFittedSize(photo ?? frame, frame);
  const photoMargin = (frame.height - photoSize.height) / 2;
  const hiddenBarHeight = isListening ? listeningBarHeight : 0;
  const topClearance = areControlsVisible ? topBarHeight : insets.top + STATUS_LINE_HEIGHT;
  const bottomClearance = Math.max(
    areControlsVisible ? bottomBarHeight : hiddenBarHeight,
    insets.bottom,
  );
  const toastClearance = hasToast ? TOAST_HEIGHT * fontScale : 0;
  const captionBottom = Math.max(photoMargin, bottomClearance + toastClearance) + GAP;
  useToastOffset(bottomClearance - insets.bottom);

  return {
    photoSize,
    bottomClearance,
    captionBottom,
    captionMaxHeight: Math.min(
      frame.height - captionBottom - topClearance - GAP,
      frame.height * MAX_CAPTION_HEIGHT_RATIO,
    ),
    isTopOverPhoto: photoMargin < topClearance - GAP,
    isBottomOverPhoto: photoMargin < bottomBarHeight - OVERLAP_TOLERANCE,
    setTopBarHeight,
    setBottomBarHeight,
    setListeningBarHeight,
  };
}
