import { getTeamRole } from '@podyezd/domain';
import { StackActions, type NavigationState } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  useOfficeSections,
  useStaffBadgeCounts,
  type OfficeSection,
} from '@/features/staff/office/sections';
import {
  Avatar,
  CountBadge,
  Gradient,
  HouseIllustration,
  Icon,
  Logo,
  Text,
  Touchable,
} from '@/shared/components/ui';
import { useCurrentCompany, useCurrentUser } from '@/shared/hooks/useScope';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { navigationRef } from './linking';
import { TAB_ITEMS, type NavigationItem } from './TabBar';

const STAFF_TABS = ['Inbox', 'Requests', 'Chat', 'CompanyNotices'] as const;

interface RailButtonProps extends Pick<NavigationItem, 'icon' | 'labelKey'> {
  isActive: boolean;
  badgeCount?: number;
  onPress(): void;
}

function RailButton({ icon, labelKey, isActive, badgeCount, onPress }: RailButtonProps): ReactNode {
  const t = useTranslation();
  const color = isActive ? 'onHeaderSelected' : 'onHeader';
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      onPress={onPress}
      className={clsx(
        'min-h-11 flex-row items-center gap-3 rounded-field px-3',
        isActive && 'bg-headerSelected',
      )}
    >
      <Icon name={icon} color={color} />
      <Text variant={isActive ? 'bodyStrong' : 'body'} color={color} className="grow">
        {t(labelKey)}
      </Text>
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

function openSection({ name, params }: OfficeSection): void {
  navigationRef.navigate('Main', undefined, { pop: true });
  navigationRef.dispatch(StackActions.push(name, params));
}

export function SideRail({ state }: { state: NavigationState }): ReactNode {
  const t = useTranslation();
  const user = useCurrentUser();
  const company = useCurrentCompany();
  const sections = useOfficeSections();
  const badgeCounts = useStaffBadgeCounts();
  const [mainRoute, sectionRoute] = state.routes;
  const activeTab = mainRoute?.state?.routes[mainRoute.state.index ?? 0]?.name ?? 'Inbox';
  const activeName = sectionRoute?.name ?? activeTab;
  return (
    <View className="w-[232px] gap-4 overflow-hidden rounded-r-header bg-headerMiddle p-4 pt-6">
      <Gradient isVertical from="headerStart" to="headerEnd" />
      <Logo subtitle={company.name} />
      <ScrollView contentContainerClassName="grow justify-between">
        <View role="tablist" className="gap-0.5">
          {STAFF_TABS.map((screen) => (
            <RailButton
              key={screen}
              {...TAB_ITEMS[screen]}
              isActive={screen === activeName}
              badgeCount={badgeCounts[screen]}
              onPress={() => navigationRef.navigate('Main', { screen }, { pop: true })}
            />
          ))}
          {sections.map((section) => (
            <RailButton
              key={section.name}
              {...section}
              isActive={section.name === activeName}
              badgeCount={badgeCounts[section.name]}
              onPress={() => openSection(section)}
            />
          ))}
        </View>
        <View className="h-[104px] items-center overflow-hidden">
          <HouseIllustration width={120} />
        </View>
      </ScrollView>
      <Touchable
        aria-label={t('profile.title')}
        onPress={() => navigationRef.navigate('Profile')}
        className="-mt-4 flex-row items-center gap-2.5 rounded-button bg-headerControl p-2.5"
      >
        <Avatar name={user.name} />
        <View className="flex-1">
          <Text variant="smallStrong" color="onHeader">
            {user.name}
          </Text>
          <Text variant="tiny" color="onHeader">
            {t(`team.role_${getTeamRole(user)}`)}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}
