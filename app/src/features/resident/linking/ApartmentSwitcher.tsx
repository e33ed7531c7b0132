import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '@/navigation/routes';
import { Button, ChoiceRow, HeaderPill, IconTile, Sheet } from '@/shared/components/ui';
import { useApartments } from '@/shared/hooks/useLinks';
import { useCurrentApartment } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { selectApartment } from '@/store/sessionStore';

export function ApartmentSwitcher({ hasAddress }: { hasAddress?: boolean }): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatAddress } = useFormatters();
  const current = useCurrentApartment();
  const apartments = useApartments().data ?? [];
  const [isOpen, setIsOpen] = useState(false);

  function switchApartment(apartmentId: string): void {
    setIsOpen(false);
    selectApartment(apartmentId);
  }

  function linkApartment(): void {
    setIsOpen(false);
    navigation.navigate('LinkApartment');
  }

  return (
    <>
      <HeaderPill
        aria-label={hasAddress ? formatAddress(current) : undefined}
        prefix={hasAddress ? `${current.addressText},\u00a0` : undefined}
        label={t('common.apartment', { number: current.number })}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('linking.myApartments')} onClose={() => setIsOpen(false)}>
          {apartments.map((apartment) => (
            <ChoiceRow
              key={apartment.id}
              role="radio"
              leading={<IconTile icon="home" tone="green" />}
              title={formatAddress(apartment)}
              subtitle={t('common.account', { number: apartment.accountNumber })}
              isChecked={apartment.id === current.id}
              onChange={() => switchApartment(apartment.id)}
            />
          ))}
          <Button
            variant="secondary"
            icon="add"
            label={t('linking.linkAnother')}
            onPress={linkApartment}
          />
        </Sheet>
      )}
    </>
  );
}
