import { invitationInputSchema, TEAM_ROLES, type TeamMember, type TeamRole } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import {
  Avatar,
  Button,
  Caption,
  Card,
  IconButton,
  ItemRow,
  ListScreen,
  PagedRows,
  Sheet,
} from '@/shared/components/ui';
import { useLayout } from '@/shared/design/layout';
import { FormChips } from '@/shared/forms/FormChips';
import { FormField } from '@/shared/forms/FormField';
import { useZodForm } from '@/shared/forms/useZodForm';
import {
  useDeleteInvitation,
  useInviteTeamMember,
  useRemoveTeamMember,
  useSentInvitations,
  useSetTeamRole,
  useTeam,
} from '@/shared/hooks/useTeam';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { confirmAction, showDialog } from '@/store/overlayStore';

function InvitationSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useTranslation();
  const inviteMember = useInviteTeamMember();
  const form = useZodForm(invitationInputSchema, { contact: '', teamRole: 'staff' });
  return (
    <Sheet title={t('team.invite')} onClose={onClose}>
      <FormField
        control={form.control}
        name="contact"
        label={t('auth.contact')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormChips
        control={form.control}
        name="teamRole"
        label={t('team.role')}
        options={TEAM_ROLES}
        getLabel={(role) => t(`team.role_${role}`)}
      />
      <Caption>{t('team.rolesHint')}</Caption>
      <Button
        size="large"
        label={t('common.send')}
        onPress={form.handleSubmit((input) => inviteMember(input).then(onClose))}
      />
    </Sheet>
  );
}

function SentInvitations(): ReactNode {
  const t = useTranslation();
  const query = useSentInvitations();
  const cancelInvitation = useDeleteInvitation();
  if (!query.data?.length) return null;
  return (
    <Card title={t('team.invited')}>
      <PagedRows
        query={query}
        renderItem={({ id, contact, teamRole }) => (
          <ItemRow
            appearance={{ icon: 'mail', tone: 'amber' }}
            title={contact}
            subtitle={t(`team.role_${teamRole}`)}
          >
            <IconButton
              icon="close"
              label={`${t('common.withdraw')}: ${contact}`}
              onPress={() => cancelInvitation(id)}
            />
          </ItemRow>
        )}
      />
    </Card>
  );
}

function MemberRow({ member }: { member: TeamMember }): ReactNode {
  const t = useTranslation();
  const changeRole = useSetTeamRole();
  const removeMember = useRemoveTeamMember();
  const title = member.name || member.contact;

  async function editMember(): Promise<void> {
    const roleActions = TEAM_ROLES.filter((role) => role !== member.teamRole).map((role) => ({
      label: `${t('team.role')}: ${t(`team.role_${role}`)}`,
      value: role,
    }));
    const choice = await showDialog<TeamRole | 'remove'>({
      title,
      actions: [...roleActions, { label: t('team.remove'), value: 'remove', variant: 'danger' }],
    });
    if (choice === null) return;
    if (choice !== 'remove') return changeRole(member.id, choice);
    if (await confirmAction({ title, message: t('team.removeHint'), label: t('team.remove') }))
      await removeMember(member.id);
  }
  return (
    <ItemRow
      leading={<Avatar name={title} />}
      title={title}
      subtitle={`${t(`team.role_${member.teamRole}`)} · ${member.contact}`}
      onPress={editMember}
    />
  );
}

export function TeamScreen(): ReactNode {
  const t = useTranslation();
  const { isDesktop } = useLayout();
  const query = useTeam();
  const [isInviting, setIsInviting] = useState(false);
  return (
    <>
      <ListScreen
        isGrouped
        isRoot={isDesktop}
        title={t('team.title')}
        query={query}
        emptyState={null}
        renderItem={(member) => <MemberRow member={member} />}
        footer={
          <Button
            size="large"
            icon="person-add"
            label={t('team.invite')}
            onPress={() => setIsInviting(true)}
          />
        }
      >
        <SentInvitations />
      </ListScreen>
      {isInviting && <InvitationSheet onClose={() => setIsInviting(false)} />}
    </>
  );
}
