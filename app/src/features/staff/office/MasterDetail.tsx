import { StackActions, useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation, type StackParamList } from '@/navigation/routes';
import { IconTile, Text } from '@/shared/components/ui';
import { DETAIL_PANE_LAYOUT, LayoutContext, useLayout } from '@/shared/design/layout';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface ListSelection {
  selectedId: string | undefined;
  selectItem(id: string): void;
}

/** On desktop the selection is a route parameter, so it survives a reload. A phone opens `screenName`. */
export function useSelection<Name extends keyof StackParamList>(
  screenName: Name,
  paramName: keyof StackParamList[Name],
): ListSelection {
  const navigation = useAppNavigation();
  const { params } = useRoute<RouteProp<StackParamList, 'Register'>>();
  const { isDesktop } = useLayout();
  const selectItem = useCallback(
    (selectedId: string) =>
      isDesktop
        ? navigation.setParams({ selectedId })
        : navigation.dispatch(StackActions.push(screenName, { [paramName]: selectedId })),
    [isDesktop, navigation, screenName, paramName],
  );
  return { selectedId: isDesktop ? params?.selectedId : undefined, selectItem };
}

interface MasterDetailProps extends PropsWithChildren, Pick<ListSelection, 'selectedId'> {
  Detail: ComponentType<{ id: string }>;
  /** The list is a table, which takes the full width until a row is selected. */
  isTable?: boolean;
}

export function MasterDetail({
  children,
  selectedId,
  Detail,
  isTable,
}: MasterDetailProps): ReactNode {
  const t = useTranslation();
  const hasDetailPane = useLayout().isDesktop && (selectedId !== undefined || !isTable);
  return (
    <View className="flex-1 flex-row">
      <View className={hasDetailPane ? 'w-[42%] max-w-[480px]' : 'flex-1'}>{children}</View>
      {hasDetailPane && (
        <View className="flex-1 justify-center border-l border-divider">
          <LayoutContext value={DETAIL_PANE_LAYOUT}>
            {selectedId ? (
              <Detail key={selectedId} id={selectedId} />
            ) : (
              <View className="items-center gap-3">
                <IconTile icon="albums-outline" tone="green" size={64} />
                <Text color="textSecondary">{t('office.selectItem')}</Text>
              </View>
            )}
          </LayoutContext>
        </View>
      )}
    </View>
  );
}
