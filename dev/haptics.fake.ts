import type { HapticType } from '@/types/device';

export function createFakeHaptics() {
  const triggeredTypes: HapticType[] = [];
  return { triggeredTypes, trigger: (type: HapticType) => void triggeredTypes.push(type) };
}
