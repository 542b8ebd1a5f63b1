import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useStores } from '@/hooks/useStores';
import type { RouteParameters } from '@/types/routes';
import { formatNumber } from '@/utils/format';

interface Props {
  slideId: string;
  onOpenMenu: () => void;
}

export function SlideEditorBar({ slideId, onOpenMenu }: Props) {
  const { openShow, services } = useStores();
  const navigation = useNavigation<NativeStackNavigationProp<RouteParameters, 'SlideEditor'>>();
  const slideIds = useValue(openShow.getSlideIds);
  const hasLargeText = useHasLargeText();
  const index = slideIds.indexOf(slideId);

  function formatPosition(slideIndex: number): string {
    return `${formatNumber(slideIndex + 1)} of ${formatNumber(slideIds.length)}`;
  }

  function goToSlide(slideIndex: number): void {
    navigation.setParams({ slideId: slideIds[slideIndex] });
    services.accessibility.announce(`Slide ${formatPosition(slideIndex)}`);
  }

  return (
    <View className="flex-row items-center px-4 py-2">
      <IconButton icon={Ellipsis} label="Slide options" onPress={onOpenMenu} />
      <View className="flex-1 flex-row items-center justify-center">
        <IconButton
          disabled={index <= 0}
          icon={ChevronLeft}
          isRepeatable
          label="Previous slide"
          onPress={() => goToSlide(index - 1)}
          variant="plain"
        />
        <AppText
          className="shrink text-center"
          isTabular
          role="heading"
          size={hasLargeText ? 'caption' : 'body'}
          weight="semibold"
        >
          {formatPosition(index)}
        </AppText>
        <IconButton
          disabled={index >= slideIds.length - 1}
          icon={ChevronRight}
          isRepeatable
          label="Next slide"
          onPress={() => goToSlide(index + 1)}
          variant="plain"
        />
      </View>
      <Button onPress={navigation.goBack} size="small" title="Done" />
    </View>
  );
}
