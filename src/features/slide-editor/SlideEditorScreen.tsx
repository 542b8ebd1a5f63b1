import { Screen } from '@/components/Screen';

export function SlideEditorScreen() {
  return <Screen />;
}
