import { useValue } from '@legendapp/state/react';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { useStores } from '@/hooks/useStores';
import type { RouteParameters } from '@/types/routes';
import { SlideForm } from './SlideForm';

export function SlideEditorScreen({
  route,
}: NativeStackScreenProps<RouteParameters, 'SlideEditor'>) {
  const { openShow } = useStores();
  const slide = useValue(() => openShow.getSlide(route.params.slideId));
  return <Screen>{slide ? <SlideForm slide={slide} /> : <NavigationBar />}</Screen>;
}
