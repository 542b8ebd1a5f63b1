import { useValue } from '@legendapp/state/react';
import Check from 'lucide-react-native/icons/check';
import { Icon } from '@/components/Icon';
import { MenuItem } from '@/components/MenuItem';
import { Sheet } from '@/components/Sheet';
import { useOverlay } from '@/hooks/useOverlay';
import type { PlaybackController } from '@/systems/playback/playbackController';
import { PLAYBACK_RATES } from '@/types/entities';
import { formatRate } from './formatPlayerText';
import { PlaybackHold } from './PlaybackHold';

export function RateSheet({ playback }: { playback: PlaybackController }) {
  const overlay = useOverlay();
  const currentRate = useValue(() => playback.getState().rate);
  return (
    <PlaybackHold playback={playback}>
      <Sheet title="Speed">
        {PLAYBACK_RATES.map((rate) => (
          <MenuItem
            aria-checked={rate === currentRate}
            key={rate}
            label={formatRate(rate)}
            onPress={() => {
              overlay.dismiss();
              playback.dispatch({ type: 'setRate', rate });
            }}
            role="radio"
            trailing={rate === currentRate && <Icon icon={Check} tone="link" />}
          />
        ))}
      </Sheet>
    </PlaybackHold>
  );
}
