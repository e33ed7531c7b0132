import { linkInputSchema, type Building } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { Button, Card, IconButton, ItemRow, PagedRows, SearchField } from '@/shared/components/ui';
import { FormField } from '@/shared/forms/FormField';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useBuildingSearch, useRequestLink } from '@/shared/hooks/useLinks';
import { useTranslation } from '@/shared/i18n/useTranslation';

function ApartmentDetailsForm({
  building,
  onChangeBuilding,
  onLinked,
}: {
  building: Building;
  onChangeBuilding(): void;
  onLinked?(): void;
}): ReactNode {
  const t = useTranslation();
  const requestLink = useRequestLink();
  const form = useZodForm(linkInputSchema, {
    buildingId: building.id,
    number: '',
    accountNumber: '',
  });
  return (
    <>
      <ItemRow
        appearance={{ icon: 'business', tone: 'green' }}
        title={building.addressText}
        subtitle={building.companyName}
      >
        <IconButton
          icon="create-outline"
          label={t('linking.changeBuilding')}
          onPress={onChangeBuilding}
        />
      </ItemRow>
      <FormField
        control={form.control}
        name="number"
        label={t('linking.apartmentNumber')}
        keyboardType="numbers-and-punctuation"
        autoFocus
      />
      <FormField
        control={form.control}
        name="accountNumber"
        label={t('common.accountNumber')}
        hint={t('linking.accountHint')}
        keyboardType="numbers-and-punctuation"
      />
      <Button
        size="large"
        label={t('linking.submit')}
        onPress={form.handleSubmit((input) => requestLink(input).then(onLinked))}
      />
    </>
  );
}

export function LinkForm({ onLinked }: { onLinked?(): void }): ReactNode {
  const t = useTranslation();
  const [search, setSearch] = useState('');
  const [building, setBuilding] = useState<Building | null>(null);
  const buildings = useBuildingSearch(search);
  if (building)
    return (
      <Card isRaised>
        <ApartmentDetailsForm
          building={building}
          onChangeBuilding={() => setBuilding(null)}
          onLinked={onLinked}
        />
      </Card>
    );
  return (
    <Card isRaised>
      <SearchField label={t('linking.search')} onSearch={setSearch} />
      <PagedRows
        query={buildings}
        initialCount={5}
        emptyText={t('linking.noBuildings')}
        renderItem={(item) => (
          <ItemRow
            appearance={{ icon: 'business', tone: 'green' }}
            title={item.addressText}
            subtitle={item.companyName}
            onPress={() => setBuilding(item)}
          />
        )}
      />
    </Card>
  );
}
