import { type HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { Haptics, HapticType } from '@/types/device';

const FEEDBACK_TYPES: Record<HapticType, keyof typeof HapticFeedbackTypes> = {
  tick: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
};

export function createHaptics(): Haptics {
  return { trigger: (type) => trigger(FEEDBACK_TYPES[type]) };
}
