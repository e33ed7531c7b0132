import type { PropsWithChildren, ReactNode } from 'react';
import { Button, Callout } from '@/shared/components/ui';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { removeQueueItem, type QueueItem } from '@/store/queueStore';

export function QueueItemCallout({
  item,
  refusalTitle,
  children,
}: PropsWithChildren<{ item: QueueItem; refusalTitle: string }>): ReactNode {
  const t = useTranslation();
  const { refusal } = item;
  return (
    <Callout
      tone={refusal ? 'danger' : 'info'}
      title={refusal ? refusalTitle : undefined}
      message={refusal ? t(`errors.${refusal.code}`, refusal.params) : t('common.queuedHint')}
    >
      {children}
      <Button
        variant="text"
        label={t(refusal ? 'common.dismiss' : 'common.withdraw')}
        onPress={() => removeQueueItem(item)}
      />
    </Callout>
  );
}
