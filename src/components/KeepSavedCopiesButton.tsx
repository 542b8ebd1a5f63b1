import { useStores } from '@/hooks/useStores';
import { Button } from './Button';

export function KeepSavedCopiesButton() {
  const { photoAvailability } = useStores();
  return (
    <Button
      className="shrink"
      onPress={photoAvailability.keepSavedCopies}
      size="inline"
      title="Keep saved copies"
      variant="link"
    />
  );
}
