import { Screen } from '@/components/Screen';

export function ShowEditorScreen() {
  return <Screen />;
}
