import type { ReactNode } from 'react';
import { Button, ButtonRow, Card, ItemRow } from '@/shared/components/ui';
import {
  useAcceptInvitation,
  useDeleteInvitation,
  useReceivedInvitations,
} from '@/shared/hooks/useTeam';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function InvitationCards(): ReactNode {
  const t = useTranslation();
  const acceptInvitation = useAcceptInvitation();
  const declineInvitation = useDeleteInvitation();
  return useReceivedInvitations().data?.map(({ id, companyName, teamRole }) => (
    <Card key={id}>
      <ItemRow
        appearance={{ icon: 'briefcase', tone: 'violet' }}
        title={t('team.invitedBy', { companyName })}
        subtitle={t(`team.role_${teamRole}`)}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.decline')}
          onPress={() => declineInvitation(id)}
        />
        <Button label={t('team.join')} onPress={() => acceptInvitation(id)} />
      </ButtonRow>
    </Card>
  ));
}
