import type { ApartmentAccount } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { ItemRow, Text } from '@/shared/components/ui';
import type { PressHandler } from '@/shared/hooks/useAsyncPress';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function BalanceText({ balance }: { balance: number }): ReactNode {
  const { formatMoney } = useFormatters();
  return (
    <Text variant="bodyStrong" color={balance > 0 ? 'textPrimary' : 'success'}>
      {formatMoney(balance)}
    </Text>
  );
}

export function AccountRow({
  account,
  isSelected,
  onPress,
}: {
  account: ApartmentAccount;
  isSelected?: boolean;
  onPress?: PressHandler;
}): ReactNode {
  const t = useTranslation();
  const { formatAddress } = useFormatters();
  return (
    <ItemRow
      appearance={
        isSelected ? { icon: 'arrow-forward', tone: 'blue' } : { icon: 'home', tone: 'green' }
      }
      title={formatAddress(account)}
      subtitle={t('common.account', { number: account.accountNumber })}
      onPress={onPress}
    >
      <BalanceText balance={account.balance} />
    </ItemRow>
  );
}
