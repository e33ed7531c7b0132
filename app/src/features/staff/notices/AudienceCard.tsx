import type { NoticeAudience } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { Card, ChoiceRow, FieldError, PagedRows, SearchField } from '@/shared/components/ui';
import { useValidationMessage } from '@/shared/forms/useZodForm';
import { useCompanyBuildings } from '@/shared/hooks/useRegister';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface AudienceCardProps extends NoticeAudience {
  issue?: string;
  onChange(buildingIds: string[] | null): void;
}

export function AudienceCard({ buildingIds, issue, onChange }: AudienceCardProps): ReactNode {
  const t = useTranslation();
  const [search, setSearch] = useState('');
  const buildings = useCompanyBuildings(search);
  const error = useValidationMessage(issue);
  return (
    <Card title={t('register.buildings')}>
      <ChoiceRow
        title={t('notices.allBuildings')}
        isChecked={buildingIds === null}
        onChange={(isChecked) => onChange(isChecked ? null : [])}
      />
      {buildingIds && (
        <>
          <SearchField label={t('linking.search')} onSearch={setSearch} />
          <PagedRows
            query={buildings}
            initialCount={6}
            renderItem={({ id, addressText }) => (
              <ChoiceRow
                title={addressText}
                isChecked={buildingIds.includes(id)}
                onChange={(isChecked) =>
                  onChange(
                    isChecked ? [...buildingIds, id] : buildingIds.filter((other) => other !== id),
                  )
                }
              />
            )}
          />
        </>
      )}
      <FieldError message={error} />
    </Card>
  );
}
