import type { ApartmentLink } from '@podyezd/domain';
import type { ReactNode } from 'react';
import { InvitationCards } from '@/features/profile/InvitationCards';
import { ProfileButton } from '@/features/profile/ProfileButton';
import type { StackScreenProps } from '@/navigation/routes';
import {
  Button,
  Divider,
  EmptyState,
  FactRow,
  QueryContent,
  Screen,
  Skeleton,
  Text,
} from '@/shared/components/ui';
import { useDeleteLink, useOwnLinks } from '@/shared/hooks/useLinks';
import { useFormatters } from '@/shared/i18n/useFormatters';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { showToast } from '@/store/overlayStore';
import { LinkForm } from './LinkForm';

function LinkStatusCard({ link }: { link: ApartmentLink }): ReactNode {
  const t = useTranslation();
  const { formatAddress } = useFormatters();
  const deleteLink = useDeleteLink();
  const isPending = link.status === 'pending';
  if (link.status === 'approved') return <Skeleton />;
  return (
    <EmptyState
      icon={isPending ? 'hourglass' : 'close-circle'}
      tone={isPending ? 'amber' : 'rose'}
      title={t(`linking.status_${link.status}`)}
      message={t(isPending ? 'linking.pendingHint' : 'linking.rejectedHint')}
    >
      <Divider />
      <FactRow label={t('common.address')} value={formatAddress(link.apartment)} />
      <FactRow label={t('common.accountNumber')} value={link.apartment.accountNumber} />
      <Button
        variant={isPending ? 'secondary' : 'primary'}
        label={t(isPending ? 'linking.cancelRequest' : 'common.retry')}
        onPress={() => deleteLink(link.id)}
      />
    </EmptyState>
  );
}

/** The first screen of a user who has no approved apartment. */
export function FirstLinkScreen(): ReactNode {
  const t = useTranslation();
  const query = useOwnLinks();
  return (
    <Screen
      isRoot
      hasOverlap
      hasIllustration
      query={query}
      title={t('linking.title')}
      headerRight={<ProfileButton />}
      hero={<Text color="onHeader">{t('linking.intro')}</Text>}
    >
      <InvitationCards />
      <QueryContent query={query}>
        {(links) =>
          links.length === 0 ? (
            <LinkForm />
          ) : (
            links.map((link) => <LinkStatusCard key={link.id} link={link} />)
          )
        }
      </QueryContent>
    </Screen>
  );
}

export function LinkApartmentScreen({ navigation }: StackScreenProps<'LinkApartment'>): ReactNode {
  const t = useTranslation();
  function finishLinking(): void {
    showToast({ title: t('linking.status_pending') });
    navigation.goBack();
  }
  return (
    <Screen
      hasOverlap
      hasIllustration
      title={t('linking.title')}
      hero={<Text color="onHeader">{t('linking.intro')}</Text>}
    >
      <LinkForm onLinked={finishLinking} />
    </Screen>
  );
}
