import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The actions below the message. */
  children?: ReactNode;
}

const BACK_CARD_CLASSES = 'absolute h-36 w-28 rounded-card border border-divider bg-surface';
const LEFT_CARD_STYLE = {
  transform: [{ translateX: -52 }, { translateY: 14 }, { rotate: '-12deg' }],
};
const RIGHT_CARD_STYLE = {
  transform: [{ translateX: 52 }, { translateY: 14 }, { rotate: '12deg' }],
};
const FRONT_CARD_STYLE = { boxShadow: '0 10px 28px rgba(0, 0, 0, 0.18)' };

export function EmptyState({ icon, title, message, children }: Props) {
  const hasIllustration = !useIsShortWindow();
  return (
    <View className="w-full max-w-dialog grow items-center justify-center self-center px-6 py-6">
      {hasIllustration && (
        <View className="mb-9 items-center justify-center">
          <View className={BACK_CARD_CLASSES} style={LEFT_CARD_STYLE} />
          <View className={BACK_CARD_CLASSES} style={RIGHT_CARD_STYLE} />
          <View
            className="h-40 w-33 items-center justify-center rounded-card border border-divider bg-control"
            style={FRONT_CARD_STYLE}
          >
            <Icon icon={icon} size={48} tone="link" />
          </View>
        </View>
      )}
      <AppText className="text-center" role="heading" size="heading" weight="semibold">
        {title}
      </AppText>
      <AppText className="mt-2 text-center" size="callout" tone="muted">
        {message}
      </AppText>
      {children && <View className="mt-6 w-full gap-2">{children}</View>}
    </View>
  );
}
