import { useState, type ReactNode } from 'react';
import { Button, PagedRows, SearchField, Sheet, type ButtonProps } from '@/shared/components/ui';
import { useAccountSearch } from '@/shared/hooks/useRegister';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { AccountRow } from './AccountRow';

interface AccountPickerProps {
  label: string;
  onSelect(apartmentId: string): unknown;
}

function AccountPickerSheet({
  label,
  onSelect,
  onClose,
}: AccountPickerProps & { onClose(): void }): ReactNode {
  const t = useTranslation();
  const [search, setSearch] = useState('');
  const query = useAccountSearch(search);

  async function selectAccount(apartmentId: string): Promise<void> {
    await onSelect(apartmentId);
    onClose();
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <SearchField label={t('register.search')} onSearch={setSearch} />
      <PagedRows
        query={query}
        initialCount={5}
        renderItem={(account) => (
          <AccountRow account={account} onPress={() => selectAccount(account.id)} />
        )}
      />
    </Sheet>
  );
}

export function AccountPickerButton({
  variant,
  ...props
}: AccountPickerProps & Pick<ButtonProps, 'variant'>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant={variant} label={props.label} onPress={() => setIsOpen(true)} />
      {isOpen && <AccountPickerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
