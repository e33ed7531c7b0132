import type { ApartmentLink } from '@podyezd/domain';
import { useContext, type ReactNode } from 'react';
import { useAppNavigation } from '@/navigation/routes';
import { CardList, IconButton, ItemRow } from '@/shared/components/ui';
import { useDeleteLink, useOwnLinks } from '@/shared/hooks/useLinks';
import { ApartmentContext } from '@/shared/hooks/useScope';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { confirmAction } from '@/store/overlayStore';

const LINK_TONES = {
  pending: 'amber',
  approved: 'green',
  rejected: 'rose',
  revoked: 'neutral',
} as const;

export function OwnApartments(): ReactNode {
  const t = useTranslation();
  const navigation = useAppNavigation();
  const { formatAddress } = useFormatters();
  const links = useOwnLinks().data;
  const deleteLink = useDeleteLink();
  const hasApartment = useContext(ApartmentContext) !== null;

  async function leaveApartment({ id, apartment }: ApartmentLink): Promise<void> {
    if (
      await confirmAction({
        title: formatAddress(apartment),
        message: t('linking.leaveHint'),
        label: t('linking.leave'),
      })
    )
      await deleteLink(id);
  }

  return (
    <CardList title={t('linking.myApartments')}>
      {links?.map((link) => (
        <ItemRow
          key={link.id}
          appearance={{ icon: 'home', tone: LINK_TONES[link.status] }}
          title={formatAddress(link.apartment)}
          subtitle={t(`linking.status_${link.status}`)}
        >
          <IconButton
            icon="trash-outline"
            label={`${t('linking.leave')}: ${formatAddress(link.apartment)}`}
            onPress={() => leaveApartment(link)}
          />
        </ItemRow>
      ))}
      {hasApartment && (
        <ItemRow
          appearance={{ icon: 'add', tone: 'blue' }}
          title={t('linking.linkAnother')}
          onPress={() => navigation.navigate('LinkApartment')}
        />
      )}
    </CardList>
  );
}
