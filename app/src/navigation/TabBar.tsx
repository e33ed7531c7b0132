import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import {
  CountBadge,
  formatCount,
  Gradient,
  Icon,
  Text,
  Touchable,
  type IconName,
} from '@/shared/components/ui';
import { DURATIONS_MS, SHADOWS } from '@/shared/design/tokens';
import type { MessageKey } from '@/shared/i18n/translate';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { playHaptic } from '@/shared/platform/haptics';
import type { StackParamList, TabParamList } from './routes';

const RAISED_OFFSET = -14;

export interface NavigationItem {
  labelKey: MessageKey;
  icon: IconName;
  activeIcon: IconName;
}

export const TAB_ITEMS: Record<keyof TabParamList, NavigationItem> = {
  Home: { labelKey: 'home.title', icon: 'home-outline', activeIcon: 'home' },
  Bills: { labelKey: 'bills.title', icon: 'receipt-outline', activeIcon: 'receipt' },
  Meters: { labelKey: 'meters.title', icon: 'speedometer-outline', activeIcon: 'speedometer' },
  Inbox: { labelKey: 'office.inbox', icon: 'file-tray-full-outline', activeIcon: 'file-tray-full' },
  Requests: { labelKey: 'requests.title', icon: 'construct-outline', activeIcon: 'construct' },
  Chat: {
    labelKey: 'chat.title',
    icon: 'chatbubble-ellipses-outline',
    activeIcon: 'chatbubble-ellipses',
  },
  CompanyNotices: { labelKey: 'notices.title', icon: 'megaphone-outline', activeIcon: 'megaphone' },
};

function TabButton({
  item,
  isActive,
  badgeCount,
  onPress,
}: {
  item: NavigationItem;
  isActive: boolean;
  badgeCount?: number;
  onPress(): void;
}): ReactNode {
  const t = useTranslation();
  const label = t(item.labelKey);
  const raiseStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isActive ? RAISED_OFFSET : 0, { duration: DURATIONS_MS.tab }) },
    ],
  }));
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={badgeCount ? `${label}, ${formatCount(badgeCount)}` : label}
      onPress={onPress}
      className="flex-1 items-center"
    >
      <Animated.View style={raiseStyle}>
        <View
          className={clsx(
            'h-12 w-12 items-center justify-center overflow-hidden rounded-full',
            isActive && 'border-2 border-surface',
          )}
        >
          {isActive && <Gradient from="primary" to="link" />}
          <Icon
            name={isActive ? item.activeIcon : item.icon}
            size={23}
            color={isActive ? 'onPrimary' : 'textMuted'}
          />
        </View>
        <CountBadge count={badgeCount} className="absolute -right-1 top-1" />
      </Animated.View>
      <Text
        variant={isActive ? 'tinyStrong' : 'tiny'}
        color={isActive ? 'primary' : 'textMuted'}
        maxFontSizeMultiplier={1.1}
        className="-mt-2.5"
      >
        {label}
      </Text>
    </Touchable>
  );
}

export type BadgeCounts = Partial<Record<keyof TabParamList | keyof StackParamList, number>>;

export function TabBar({
  state,
  navigation,
  insets,
  badgeCounts,
}: BottomTabBarProps & { badgeCounts: BadgeCounts }): ReactNode {
  function selectTab(name: string): void {
    playHaptic('selection');
    navigation.navigate(name);
  }
  return (
    <View
      className="rounded-t-card bg-surface"
      style={[SHADOWS.footer, { paddingBottom: Math.max(10, insets.bottom) }]}
    >
      <View role="tablist" className="w-full max-w-[640px] flex-row self-center px-1">
        {(state.routeNames as (keyof TabParamList)[]).map((name, index) => (
          <TabButton
            key={name}
            item={TAB_ITEMS[name]}
            isActive={index === state.index}
            badgeCount={badgeCounts[name]}
            onPress={() => selectTab(name)}
          />
        ))}
      </View>
    </View>
  );
}
