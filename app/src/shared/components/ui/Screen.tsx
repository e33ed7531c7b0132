import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useQueryClient } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/shared/design/layout';
import { usePalette } from '@/shared/design/theme';
import { SHADOWS } from '@/shared/design/tokens';
import { useAsyncPress } from '@/shared/hooks/useAsyncPress';
import { HeaderBar, useContentWidthClass, type HeaderBarProps } from './HeaderBar';
import { HeaderHero, type HeaderHeroProps } from './HeaderHero';
import { getUsableData, NotFoundState, QueryPlaceholder, type QueryState } from './States';

interface RefreshableQuery {
  dataUpdatedAt: number;
}

export interface ScreenProps extends PropsWithChildren, HeaderBarProps, HeaderHeroProps {
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** The screen's main query: it enables pull to refresh and dates the offline banner. */
  query?: RefreshableQuery;
}

function useIsAboveTabBar(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsAboveTabBar() ? 0 : bottom;
}

export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const queryClient = useQueryClient();
  const { primary } = usePalette();
  const { isBusy, handlePress } = useAsyncPress(() => queryClient.invalidateQueries());
  return (
    <RefreshControl
      refreshing={isBusy}
      onRefresh={handlePress}
      tintColor={primary}
      colors={[primary]}
    />
  );
}

/** A screen whose children manage their own scrolling. */
export function ScreenFrame({ children, footer, query, ...props }: ScreenProps): ReactNode {
  const bottomInset = useBottomInset();
  const widthClass = useContentWidthClass(props.isWide);
  const { isDesktop } = useLayout();
  const hasFooterSurface = !useIsAboveTabBar() && !isDesktop;
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <HeaderBar
        {...props}
        hasHero={Boolean(props.hero) || props.hasOverlap}
        dataUpdatedAt={query?.dataUpdatedAt}
      />
      {children}
      {Boolean(footer) && (
        <View
          className={clsx('pt-3', hasFooterSurface && 'rounded-t-card bg-surface')}
          style={[hasFooterSurface && SHADOWS.footer, { paddingBottom: Math.max(18, bottomInset) }]}
        >
          <View className={clsx('gap-2', widthClass)}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

export function Screen({ children, ...props }: ScreenProps): ReactNode {
  const bottomInset = useBottomInset();
  const widthClass = useContentWidthClass(props.isWide);
  const refreshControl = useRefreshControl();
  return (
    <ScreenFrame {...props}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={props.query && refreshControl}
      >
        <HeaderHero {...props} />
        <View
          className={clsx('gap-3', widthClass)}
          style={{ paddingBottom: 28 + (props.footer ? 0 : bottomInset) }}
        >
          {children}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

/** Shows a placeholder screen until `query` has data. */
export function QueryScreen<Data>({
  query,
  title,
  children,
}: {
  query: QueryState<Data>;
  title: string;
  children(data: Data): ReactNode;
}): ReactNode {
  const data = getUsableData(query);
  if (data === undefined)
    return (
      <Screen title={title}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  return (
    children(data) ?? (
      <Screen title={title}>
        <NotFoundState />
      </Screen>
    )
  );
}
