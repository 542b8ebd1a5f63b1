import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from '@/types/device';

export function createKeepAwake(): KeepAwake {
  return { activate: activateKeepAwake, deactivate: deactivateKeepAwake };
}
