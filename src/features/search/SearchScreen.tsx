import { useValue } from '@legendapp/state/react';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { View } from 'react-native';
import { AppTextInput } from '@/components/AppTextInput';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { useStores } from '@/hooks/useStores';
import { MAX_TITLE_LENGTH } from '@/types/entities';
import { SearchResultList } from './SearchResultList';

export function SearchScreen() {
  const { search } = useStores();
  const query = useValue(search.query$) ?? '';

  useEffect(() => {
    void search.setQuery('');
    return search.closeSearch;
  }, [search]);

  return (
    <Screen>
      <NavigationBar>
        <View className="min-h-11 flex-1 flex-row items-center gap-2 rounded-full bg-surface pl-4">
          <Icon icon={Search} size={18} tone="muted" />
          <AppTextInput
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            className="min-h-11 flex-1 p-0"
            label="Search titles, captions and tags"
            maxCodePoints={MAX_TITLE_LENGTH}
            onChangeText={search.setQuery}
            placeholder="Search shows"
            returnKeyType="search"
            role="searchbox"
            value={query}
          />
          {query !== '' && (
            <IconButton
              icon={X}
              iconSize={18}
              label="Clear search"
              onPress={() => search.setQuery('')}
              variant="plain"
            />
          )}
        </View>
      </NavigationBar>
      <SearchResultList />
    </Screen>
  );
}
