import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorScreen({ title, message, onRetry }: Props) {
  return (
    <Screen>
      <ScrollContent>
        <EmptyState icon={TriangleAlert} message={message} title={title}>
          <Button onPress={onRetry} title="Try again" />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
