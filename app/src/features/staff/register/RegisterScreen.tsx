import type { ApartmentAccount } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { MasterDetail, useSelection } from '@/features/staff/office/MasterDetail';
import { TableHeader, TableRow, type TableColumn } from '@/features/staff/office/Table';
import { useAppNavigation } from '@/navigation/routes';
import { Button, EmptyState, HeaderButton, ListScreen, SearchField } from '@/shared/components/ui';
import { useLayout } from '@/shared/design/layout';
import { useAccountSearch } from '@/shared/hooks/useRegister';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { showDialog } from '@/store/overlayStore';
import { AccountRow, BalanceText } from './AccountRow';
import { AccountDetail } from './AccountScreen';

const COLUMNS: TableColumn<ApartmentAccount>[] = [
  { titleKey: 'common.accountNumber', flex: 2, renderCell: (account) => account.accountNumber },
  { titleKey: 'common.address', flex: 5, renderCell: (account) => account.addressText },
  { titleKey: 'register.apartment', flex: 1, renderCell: (account) => account.number },
  {
    titleKey: 'register.balance',
    flex: 2,
    isNumeric: true,
    renderCell: (account) => <BalanceText balance={account.balance} />,
  },
];

export function RegisterScreen(): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { isDesktop } = useLayout();
  const [search, setSearch] = useState('');
  const query = useAccountSearch(search);
  const { selectedId, selectItem } = useSelection('Account', 'apartmentId');
  const isTable = isDesktop && !selectedId;
  const importApartments = (): void => navigation.navigate('Imports', { kind: 'apartments' });

  async function showAddMenu(): Promise<void> {
    const openScreen = await showDialog({
      title: t('register.title'),
      actions: [
        { label: t('register.importApartments'), value: importApartments },
        {
          label: t('register.importMeters'),
          value: () => navigation.navigate('Imports', { kind: 'meters' }),
        },
        { label: t('register.newApartment'), value: () => navigation.navigate('ApartmentEditor') },
        { label: t('register.buildings'), value: () => navigation.navigate('Buildings') },
      ],
    });
    openScreen?.();
  }

  return (
    <MasterDetail isTable selectedId={selectedId} Detail={AccountDetail}>
      <ListScreen
        isGrouped
        isWide
        isRoot={isDesktop}
        title={t('register.title')}
        query={query}
        headerRight={<HeaderButton icon="add" label={t('common.add')} onPress={showAddMenu} />}
        hero={<SearchField label={t('register.search')} onSearch={setSearch} />}
        emptyState={
          <EmptyState icon="business" title={t(search ? 'common.nothingFound' : 'register.empty')}>
            {!search && (
              <Button label={t('register.importApartments')} onPress={importApartments} />
            )}
          </EmptyState>
        }
        renderItem={(account) =>
          isTable ? (
            <TableRow columns={COLUMNS} item={account} onPress={() => selectItem(account.id)} />
          ) : (
            <AccountRow
              account={account}
              isSelected={account.id === selectedId}
              onPress={() => selectItem(account.id)}
            />
          )
        }
      >
        {isTable && <TableHeader columns={COLUMNS} className="px-4" />}
      </ListScreen>
    </MasterDetail>
  );
}
