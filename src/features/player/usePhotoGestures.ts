import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '@/types/photoLibrary';

const SPRING = { stiffness: 420, damping: 40, mass: 1 };
const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
/** A pinch that ends below this scale returns to the whole photo. */
const MIN_ZOOMED_SCALE = 1.05;
const MIN_PINCH_SCALE = 0.7;
const DOUBLE_TAP_DELAY_MS = 250;
const MAX_TAP_DISTANCE = 12;
const AXIS_LOCK_DISTANCE = 6;
const SWIPE_DISTANCE = 60;
const CLOSE_DISTANCE = 140;
/** A release counts as if the finger went on for this long, so that a short flick is enough. */
const MOMENTUM_SEC = 0.12;
/** The photo follows a sideways swipe only a little, because slides change by crossfade. */
const SWIPE_FOLLOW_RATIO = 0.3;

interface Options {
  frame: Size;
  photoSize: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onTap: () => void;
  onSwipe: (direction: 'next' | 'back') => void;
  onSwipeDown: () => void;
}

export type PhotoTransformStyle = ReturnType<typeof usePhotoGestures>['transformStyle'];

/** Tap, swipe and swipe down on the whole photo; pinch, double tap and drag to inspect it. */
export function usePhotoGestures(options: Options) {
  const { frame, photoSize, isZoomed, onZoomChange, onTap, onSwipe, onSwipeDown } = options;
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const dragMode = useSharedValue<'undecided' | 'zoomed' | 'horizontal' | 'vertical'>('undecided');
  const isPinching = useSharedValue(false);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withSpring(1, SPRING));
      x.set(withSpring(0, SPRING));
      y.set(withSpring(0, SPRING));
    }
  }, [isZoomed, scale, x, y]);

  /** Springs to the nearest transform that leaves no gap beside an enlarged photo. */
  function settleTransform(toScale: number, toX: number, toY: number): void {
    'worklet';
    const maxX = Math.max(photoSize.width * toScale - frame.width, 0) / 2;
    const maxY = Math.max(photoSize.height * toScale - frame.height, 0) / 2;
    scale.set(withSpring(toScale, SPRING));
    x.set(withSpring(clamp(toX, -maxX, maxX), SPRING));
    y.set(withSpring(clamp(toY, -maxY, maxY), SPRING));
  }

  const pinch = Gesture.Pinch()
    .onStart(() => {
      isPinching.set(true);
      dragMode.set('zoomed');
      scheduleOnRN(onZoomChange, true);
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      const newScale = clamp(scale.get() * scaleChange, MIN_PINCH_SCALE, MAX_SCALE);
      const growth = newScale / scale.get() - 1;
      // The point between the fingers stays where it is.
      x.set(x.get() + (x.get() - (focalX - frame.width / 2)) * growth);
      y.set(y.get() + (y.get() - (focalY - frame.height / 2)) * growth);
      scale.set(newScale);
    })
    .onEnd(() => {
      const staysZoomed = scale.get() >= MIN_ZOOMED_SCALE;
      isPinching.set(false);
      settleTransform(staysZoomed ? scale.get() : 1, x.get(), y.get());
      scheduleOnRN(onZoomChange, staysZoomed);
    });

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      dragMode.set(isZoomed || numberOfPointers > 1 ? 'zoomed' : 'undecided');
    })
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      if (
        dragMode.get() === 'undecided' &&
        Math.hypot(translationX, translationY) > AXIS_LOCK_DISTANCE
      ) {
        dragMode.set(Math.abs(translationY) > Math.abs(translationX) ? 'vertical' : 'horizontal');
      }
      if (dragMode.get() === 'zoomed') {
        x.set(x.get() + changeX);
        y.set(y.get() + changeY);
      } else if (dragMode.get() === 'horizontal') {
        x.set(translationX * SWIPE_FOLLOW_RATIO);
      } else if (dragMode.get() === 'vertical') {
        y.set(Math.max(translationY, 0));
        scale.set(1 - y.get() / frame.height / 2);
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, isCompleted) => {
      const momentumX = velocityX * MOMENTUM_SEC;
      const momentumY = velocityY * MOMENTUM_SEC;
      const mode = dragMode.get();
      if (mode === 'zoomed') {
        if (!isPinching.get()) {
          const toScale = isZoomed && scale.get() >= MIN_ZOOMED_SCALE ? scale.get() : 1;
          settleTransform(toScale, x.get() + momentumX, y.get() + momentumY);
        }
        return;
      }
      if (isCompleted && mode === 'vertical' && translationY + momentumY > CLOSE_DISTANCE) {
        scheduleOnRN(onSwipeDown);
        return;
      }
      const distanceX = translationX + momentumX;
      if (isCompleted && mode === 'horizontal' && Math.abs(distanceX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, distanceX < 0 ? 'next' : 'back');
      }
      settleTransform(1, 0, 0);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_TAP_DISTANCE * 3)
    .onStart((event) => {
      if (!isZoomed) {
        const growth = DOUBLE_TAP_SCALE - 1;
        const toX = (frame.width / 2 - event.x) * growth;
        const toY = (frame.height / 2 - event.y) * growth;
        settleTransform(DOUBLE_TAP_SCALE, toX, toY);
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const tap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => scheduleOnRN(onTap));

  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, drag), Gesture.Exclusive(doubleTap, tap)),
    transformStyle,
  };
}
