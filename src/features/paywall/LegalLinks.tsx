import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useStores } from '@/hooks/useStores';

export function LegalLinks() {
  const { purchases } = useStores();
  const navigation = useNavigation();
  const links = [
    { label: 'Terms', onPress: purchases.openTerms },
    { label: 'Privacy', onPress: () => navigation.navigate('Privacy') },
  ];

  return (
    <View className="-mb-4 items-center">
      <AppText className="text-center" size="caption" tone="muted">
        Renews every year until you cancel in the store.
      </AppText>
      <View className="flex-row">
        {links.map(({ label, onPress }) => (
          <Touchable
            className="min-h-11 min-w-11 px-2 pt-1.5"
            key={label}
            label={label}
            onPress={onPress}
            role="link"
          >
            <AppText className="underline" size="caption" tone="muted">
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
