import type { FileImport, ImportStatus, TextEncoding } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { Tag } from '@/shared/components/ui';
import type { Tone } from '@/shared/design/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';

export const ENCODING_NAMES: Record<TextEncoding, string> = {
  'utf-8': 'UTF-8',
  'windows-1251': 'Windows-1251',
  'utf-16': 'UTF-16',
};

const STATUS_TONES: Record<ImportStatus, Tone> = {
  checking: 'info',
  checked: 'warning',
  publishing: 'info',
  published: 'success',
  withdrawing: 'info',
  withdrawn: 'neutral',
  expired: 'neutral',
  failed: 'danger',
};

export function ImportStatusTag({
  fileImport: { status, preview },
}: {
  fileImport: FileImport;
}): ReactNode {
  const t = useTranslation();
  if (status === 'checked' && preview?.errorCount)
    return <Tag tone="danger" label={t('imports.hasErrors')} />;
  return <Tag tone={STATUS_TONES[status]} label={t(`imports.status_${status}`)} />;
}
