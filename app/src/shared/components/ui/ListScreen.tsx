import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { loadNextPage, type PagedQuery } from '@/shared/hooks/usePagedQuery';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Button } from './Button';
import { Divider } from './Card';
import { useContentWidthClass } from './HeaderBar';
import { HeaderHero } from './HeaderHero';
import { ScreenFrame, useBottomInset, useRefreshControl, type ScreenProps } from './Screen';
import { QueryPlaceholder } from './States';

interface ListScreenProps<Item> extends ScreenProps {
  query: PagedQuery<Item>;
  /** Defaults to all items of `query`. */
  items?: Item[];
  emptyState: ReactNode;
  renderItem(item: Item, index: number): ReactNode;
  /** Draws all items in one card, separated by dividers. */
  isGrouped?: boolean;
}

/** A virtualized list that loads further pages on scroll. `children` are shown above it. */
export function ListScreen<Item extends { id: string }>({
  children,
  emptyState,
  renderItem,
  isGrouped,
  ...props
}: ListScreenProps<Item>): ReactNode {
  const { query } = props;
  const t = useTranslation();
  const bottomInset = useBottomInset();
  const widthClass = useContentWidthClass(props.isWide);
  const items = props.items ?? query.data ?? [];

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    if (!isGrouped)
      return <View className={clsx('pb-2.5 pt-0.5', widthClass)}>{renderItem(item, index)}</View>;
    const isLast = index === items.length - 1;
    return (
      <View className={widthClass}>
        <View
          className={clsx(
            'gap-3 bg-surface px-4 pt-3',
            index === 0 && 'rounded-t-card',
            isLast && 'rounded-b-card pb-3',
          )}
        >
          {renderItem(item, index)}
          {!isLast && <Divider />}
        </View>
      </View>
    );
  }

  return (
    <ScreenFrame {...props}>
      <FlatList
        data={items}
        renderItem={renderRow}
        keyExtractor={(item) => item.id}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl()}
        onEndReached={() => loadNextPage(query)}
        ListHeaderComponent={
          <>
            <HeaderHero {...props} />
            {Children.toArray(children).length > 0 && (
              <View className={clsx('gap-3 pb-3', widthClass)}>{children}</View>
            )}
          </>
        }
        ListEmptyComponent={
          <View className={widthClass}>
            {query.data ? emptyState : <QueryPlaceholder query={query} />}
          </View>
        }
        ListFooterComponent={
          <View className={widthClass} style={{ paddingBottom: 28 + bottomInset }}>
            {query.hasNextPage && (
              <Button
                variant="text"
                label={t('common.showMore')}
                isBusy={query.isFetchingNextPage}
                onPress={() => loadNextPage(query)}
              />
            )}
          </View>
        }
      />
    </ScreenFrame>
  );
}
