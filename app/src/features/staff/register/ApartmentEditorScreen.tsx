import {
  apartmentInputSchema,
  moneySchema,
  type ApartmentAccount,
  type ApartmentInput,
} from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useAppNavigation, type StackScreenProps } from '@/navigation/routes';
import {
  Button,
  Card,
  ChoiceRow,
  FieldError,
  PagedRows,
  QueryScreen,
  SearchField,
} from '@/shared/components/ui';
import { moneyTextSchema, toMoneyInputText } from '@/shared/forms/fieldSchemas';
import { FormField } from '@/shared/forms/FormField';
import { FormScreen } from '@/shared/forms/FormScreen';
import { useValidationMessage, useZodForm } from '@/shared/forms/useZodForm';
import {
  useApartmentAccount,
  useCompanyBuildings,
  useCreateApartment,
  useUpdateApartment,
} from '@/shared/hooks/useRegister';
import { useLanguage, useTranslation } from '@/shared/i18n/useTranslation';
import { useBuildingPrompt } from './BuildingsScreen';

const apartmentFormSchema = apartmentInputSchema.extend({
  openingBalance: moneyTextSchema.pipe(moneySchema),
});

function BuildingCard({
  defaultSearch,
  value,
  issue,
  onChange,
}: {
  defaultSearch: string;
  value: string;
  issue?: string;
  onChange(buildingId: string): void;
}): ReactNode {
  const t = useTranslation();
  const [search, setSearch] = useState('');
  const query = useCompanyBuildings(search || defaultSearch);
  const error = useValidationMessage(issue);
  const addBuilding = useBuildingPrompt();
  return (
    <Card title={t('common.address')}>
      <SearchField label={t('linking.search')} onSearch={setSearch} />
      <PagedRows
        query={query}
        initialCount={5}
        renderItem={({ id, addressText }) => (
          <ChoiceRow
            role="radio"
            title={addressText}
            isChecked={id === value}
            onChange={() => onChange(id)}
          />
        )}
      />
      <FieldError message={error} />
      <Button
        variant="text"
        icon="add"
        label={t('register.newBuilding')}
        onPress={() => addBuilding()}
      />
    </Card>
  );
}

function ApartmentForm({ account }: { account?: ApartmentAccount }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const createApartment = useCreateApartment();
  const updateApartment = useUpdateApartment();
  const openingBalance = toMoneyInputText(account?.openingBalance ?? 0, useLanguage());
  const form = useZodForm(apartmentFormSchema, {
    buildingId: '',
    number: '',
    accountNumber: '',
    ...account,
    openingBalance,
  });
  const { control } = form;

  async function saveApartment(input: ApartmentInput): Promise<void> {
    if (account) await updateApartment(account.id, input).then(navigation.goBack);
    else navigation.replace('Account', { apartmentId: (await createApartment(input)).id });
  }

  return (
    <FormScreen
      form={form}
      title={t(account ? 'register.apartment' : 'register.newApartment')}
      onSubmit={saveApartment}
    >
      <Card>
        <FormField control={control} name="number" label={t('linking.apartmentNumber')} />
        <FormField control={control} name="accountNumber" label={t('common.accountNumber')} />
        <FormField
          control={control}
          name="openingBalance"
          label={t('imports.field_opening_balance')}
          hint={t('register.openingBalanceHint')}
          keyboardType="numbers-and-punctuation"
        />
      </Card>
      <Controller
        control={control}
        name="buildingId"
        render={({ field, fieldState }) => (
          <BuildingCard
            defaultSearch={account?.addressText ?? ''}
            value={field.value}
            issue={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </FormScreen>
  );
}

function ExistingApartmentForm({ apartmentId }: { apartmentId: string }): ReactNode {
  const t = useTranslation();
  const query = useApartmentAccount(apartmentId);
  return (
    <QueryScreen query={query} title={t('register.apartment')}>
      {(account) => <ApartmentForm account={account} />}
    </QueryScreen>
  );
}

export function ApartmentEditorScreen({ route }: StackScreenProps<'ApartmentEditor'>): ReactNode {
  return route.params?.apartmentId ? (
    <ExistingApartmentForm apartmentId={route.params.apartmentId} />
  ) : (
    <ApartmentForm />
  );
}
