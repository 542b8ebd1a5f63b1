import { View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  title: string;
  summary: string;
  weight?: 'medium' | 'semibold';
}

/** The title and summary line that fill a list row beside its picture. */
export function RowText({ title, summary, weight = 'medium' }: Props) {
  return (
    <View className="flex-1">
      <AppText numberOfLines={2} weight={weight}>
        {title}
      </AppText>
      <AppText numberOfLines={2} size="footnote" tone="muted">
        {summary}
      </AppText>
    </View>
  );
}
