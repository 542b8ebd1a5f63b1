import ImagePlus from 'lucide-react-native/icons/image-plus';
import { EmptyState } from '@/components/EmptyState';

export function NoSlides() {
  return (
    <EmptyState
      icon={ImagePlus}
      message="Each photo becomes a slide that you can caption, time and narrate."
      title="Add photos to start"
    />
  );
}
