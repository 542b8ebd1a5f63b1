import { useValue } from '@legendapp/state/react';
import { useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { PlaybackController } from '@/systems/playback/playbackController';
import type { QueuedSlide } from '@/systems/playback/playerState';
import { StripThumbnail, THUMBNAIL_PITCH } from './StripThumbnail';

/** After the user scrolls the strip, slide changes leave it where it is for this long. */
const BROWSING_MS = 2000;

/** The offset leaves out the side padding, so that scrolling to an index centers that thumbnail. */
function getItemLayout(_: unknown, index: number) {
  return { index, length: THUMBNAIL_PITCH, offset: index * THUMBNAIL_PITCH };
}

interface Props {
  playback: PlaybackController;
  width: number;
}

/** Centers and rings the current slide. Tapping a thumbnail jumps to its slide. */
export function ThumbnailStrip({ playback, width }: Props) {
  const slides = useValue(() => playback.getState().slides);
  const index = useValue(() => playback.getState().index);
  const [initialIndex] = useState(index);
  const isMotionReduced = useReducedMotion();
  const list = useRef<FlatList<QueuedSlide>>(null);
  const dragEndTimeMs = useRef(Number.NEGATIVE_INFINITY);

  useEffect(() => {
    const isBrowsing = Date.now() - dragEndTimeMs.current < BROWSING_MS;
    if (!isBrowsing || playback.getState().startCause !== 'timer') {
      list.current?.scrollToOffset({ offset: index * THUMBNAIL_PITCH, animated: !isMotionReduced });
    }
  }, [index, isMotionReduced, playback]);

  const renderItem = useCallback(
    ({ item, index: itemIndex }: ListRenderItemInfo<QueuedSlide>) => (
      <StripThumbnail index={itemIndex} playback={playback} slideId={item.id} />
    ),
    [playback],
  );

  return (
    <FlatList
      contentContainerStyle={{ paddingHorizontal: (width - THUMBNAIL_PITCH) / 2 }}
      data={slides}
      getItemLayout={getItemLayout}
      horizontal
      initialScrollIndex={Math.min(initialIndex, Math.max(slides.length - 1, 0))}
      onScrollBeginDrag={() => {
        dragEndTimeMs.current = Number.POSITIVE_INFINITY;
      }}
      onScrollEndDrag={() => {
        dragEndTimeMs.current = Date.now();
      }}
      ref={list}
      removeClippedSubviews={false}
      renderItem={renderItem}
      showsHorizontalScrollIndicator={false}
      style={{ width, flexGrow: 0 }}
      windowSize={5}
    />
  );
}
