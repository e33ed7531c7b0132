import { Fragment, useState, type ReactNode } from 'react';
import type { PagedQuery } from '@/shared/hooks/usePagedQuery';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Button } from './Button';
import { Divider } from './Card';
import { QueryPlaceholder } from './States';
import { Text } from './Text';

interface PagedRowsProps<Item> {
  query: PagedQuery<Item>;
  emptyText?: string;
  /** Shows only this many rows until the user asks for more. */
  initialCount?: number;
  renderItem(item: Item): ReactNode;
}

/** A short paged list inside a card or a sheet. Long lists use `ListScreen`, which is virtualized. */
export function PagedRows<Item extends object>({
  query,
  emptyText,
  initialCount = Infinity,
  renderItem,
}: PagedRowsProps<Item>): ReactNode {
  const t = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  if (!query.data) return <QueryPlaceholder query={query} />;
  if (query.data.length === 0)
    return <Text color="textMuted">{emptyText ?? t('common.nothingFound')}</Text>;

  const hasHiddenRows = query.data.length > visibleCount;
  return (
    <>
      {query.data.slice(0, visibleCount).map((item, index) => (
        <Fragment key={'id' in item ? String(item.id) : index}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
      {(hasHiddenRows || query.hasNextPage) && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={hasHiddenRows ? () => setVisibleCount(Infinity) : query.fetchNextPage}
        />
      )}
    </>
  );
}
