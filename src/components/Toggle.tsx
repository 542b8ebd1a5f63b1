import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPRING } from '@/theme/effects';
import { MotionView } from './MotionView';

const KNOB_SHADOW = { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)' };

/** The picture of a switch. The row that contains it is the control. */
export function Toggle({ isOn, isDisabled = false }: { isOn: boolean; isDisabled?: boolean }) {
  const isMotionReduced = useReducedMotion();
  return (
    <View
      className={`h-8 w-13 rounded-full p-0.5 ${isOn ? 'bg-primary' : 'bg-control'} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <MotionView
        animate={{ x: isOn ? 20 : 0 }}
        className="h-7 w-7 rounded-full bg-white"
        style={KNOB_SHADOW}
        transition={isMotionReduced ? { type: 'timing', duration: 0 } : SPRING}
      />
    </View>
  );
}
