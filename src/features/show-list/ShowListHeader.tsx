import { useValue } from '@legendapp/state/react';
import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { ImportProgress } from '@/components/ImportProgress';
import { KeepSavedCopiesButton } from '@/components/KeepSavedCopiesButton';
import { useStores } from '@/hooks/useStores';
import type { ShowSummary } from '@/types/entities';
import { formatCount, formatMissingPhotos } from '@/utils/format';

function formatLibrarySize(shows: readonly ShowSummary[]): string | null {
  const slideCount = shows.reduce((total, show) => total + show.slideCount, 0);
  return shows.length === 0
    ? null
    : `${formatCount(shows.length, 'show')} · ${formatCount(slideCount, 'slide')}`;
}

export function ShowListHeader() {
  const { photoAvailability, showList } = useStores();
  const navigation = useNavigation();
  const librarySize = useValue(() => formatLibrarySize(showList.getShows()));
  const missingPhotoCount = useValue(photoAvailability.missingPhotoCount$);

  return (
    <View className="gap-3 pt-4 pb-4">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText role="heading" size="title" weight="semibold">
            Shows
          </AppText>
          {librarySize && (
            <AppText size="footnote" tone="muted">
              {librarySize}
            </AppText>
          )}
        </View>
        {librarySize && (
          <IconButton icon={Search} label="Search" onPress={() => navigation.navigate('Search')} />
        )}
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <ImportProgress />
      {missingPhotoCount > 0 && (
        <Banner
          icon={ImageOff}
          message={formatMissingPhotos(missingPhotoCount)}
          onDismiss={photoAvailability.dismissMissingNotice}
        >
          <KeepSavedCopiesButton />
        </Banner>
      )}
    </View>
  );
}
