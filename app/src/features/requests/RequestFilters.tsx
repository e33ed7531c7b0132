import type { RequestFilter } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { ChipGroup } from '@/shared/components/ui';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface RequestFiltersProps {
  options: RequestFilter[];
  value: RequestFilter;
  onChange(filter: RequestFilter): void;
}

export function RequestFilters(props: RequestFiltersProps): ReactNode {
  const t = useTranslation();
  return (
    <ChipGroup
      {...props}
      placement="header"
      label={t('common.filter')}
      getLabel={(filter) => t(`requests.filter_${filter}`)}
    />
  );
}
