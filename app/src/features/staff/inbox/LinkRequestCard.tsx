import type { ApartmentLink } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { Avatar, Button, ButtonRow, Card, ChoiceRow, ItemRow } from '@/shared/components/ui';
import { useDecideLink } from '@/shared/hooks/useLinks';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function LinkRequestCard({ link }: { link: ApartmentLink }): ReactNode {
  const t = useTranslation();
  const { formatAddress } = useFormatters();
  const decideLink = useDecideLink();
  const [isOccupantChange, setIsOccupantChange] = useState(false);
  const { id, userName, userContact, apartment, residentCount } = link;
  return (
    <Card>
      <ItemRow
        leading={<Avatar name={userName} />}
        title={userName}
        subtitle={`${formatAddress(apartment)}\n${t('common.account', { number: apartment.accountNumber })} · ${userContact}`}
      />
      <ChoiceRow
        title={t('office.occupantChange')}
        subtitle={
          residentCount
            ? t('office.occupantChangeHint', { residentCount })
            : t('office.hideHistoryHint')
        }
        isChecked={isOccupantChange}
        onChange={setIsOccupantChange}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.reject')}
          accessibilityLabel={`${t('common.reject')}: ${userName}`}
          onPress={() => decideLink(id, { status: 'rejected' })}
        />
        <Button
          label={t('office.approve')}
          accessibilityLabel={`${t('office.approve')}: ${userName}`}
          onPress={() => decideLink(id, { status: 'approved', isOccupantChange })}
        />
      </ButtonRow>
    </Card>
  );
}
