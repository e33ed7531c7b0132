import {
  ApiError,
  type Invitation,
  type InvitationInput,
  type Language,
  type Page,
  type PageQuery,
} from '@podyezd/domain';
import { and, eq, or, type SQL } from 'drizzle-orm';
import type { DatabaseContext, ServerContext } from '../../context';
import { runTransaction, type Database } from '../../db/database';
import { requireRow } from '../../db/errors';
import { defineKeyset, selectPage } from '../../db/pagination';
import { enqueueJobs, type Job } from '../../jobs/job';
import type { Caller, TeamCaller } from '../access/caller';
import { users } from '../accounts/tables';
import { isEmailContact, normalizeContact } from '../auth/contact';
import { companies, invitations } from './tables';
import { joinTeam } from './team';

const keyset = defineKeyset('asc', invitations.contact, invitations.id);

function listInvitations(db: Database, where: SQL, cursor?: string): Promise<Page<Invitation>> {
  const { id, contact, teamRole } = invitations;
  const query = db
    .select({ id, contact, teamRole, companyName: companies.name, cursor: keyset.cursor })
    .from(invitations)
    .innerJoin(companies, eq(companies.id, invitations.companyId));
  return selectPage(query, { keyset, cursor, where, toItem: (row) => row });
}

export function listSentInvitations(
  db: Database,
  companyId: string,
  query: PageQuery,
): Promise<Page<Invitation>> {
  return listInvitations(db, eq(invitations.companyId, companyId), query.cursor);
}

export function listReceivedInvitations(
  db: Database,
  caller: Caller,
  query: PageQuery,
): Promise<Page<Invitation>> {
  return listInvitations(db, eq(invitations.contact, caller.authId), query.cursor);
}

export const deliverInvitationJob: Job<{ invitationId: string; language: Language }> = {
  name: 'deliver_invitation',
  workerPool: 'urgent',
  async run({ db, mailer, smsSender, publicUrl }, { invitationId, language }) {
    const [invitation] = (await listInvitations(db, eq(invitations.id, invitationId))).items;
    if (!invitation) return;

    const { contact: to, companyName } = invitation;
    const [subject, instruction] = {
      ru: [
        `${companyName} приглашает вас в команду`,
        'Войдите в Подъезд, чтобы принять приглашение.',
      ] as const,
      en: [
        `${companyName} invites you to its team`,
        'Sign in to Podyezd to accept the invitation.',
      ] as const,
    }[language];
    const text = `${subject}. ${instruction} ${publicUrl ?? ''}`.trim();
    if (isEmailContact(to)) await mailer.sendMail({ to, subject, text, language });
    else await smsSender?.sendSms({ to, text });
  },
};

export async function inviteTeamMember(
  context: ServerContext,
  caller: TeamCaller,
  input: InvitationInput,
): Promise<void> {
  const { companyId, language } = caller;
  const { teamRole } = input;
  const contact = normalizeContact(input.contact);
  if (!isEmailContact(contact) && !context.smsSender) throw new ApiError('sms_not_configured');

  await runTransaction(context.db, async (tx) => {
    const memberCount = await tx.$count(
      users,
      and(eq(users.authId, contact), eq(users.companyId, companyId)),
    );
    if (memberCount > 0) throw new ApiError('already_team_member');
    const invitation = requireRow(
      await tx
        .insert(invitations)
        .values({ companyId, contact, teamRole })
        .onConflictDoUpdate({
          target: [invitations.companyId, invitations.contact],
          set: { teamRole },
        })
        .returning(),
    );
    await enqueueJobs(tx, deliverInvitationJob, [{ invitationId: invitation.id, language }]);
  });
}

export function acceptInvitation(
  { db }: DatabaseContext,
  caller: Caller,
  invitationId: string,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const { companyId, teamRole } = requireRow(
      await tx
        .delete(invitations)
        .where(and(eq(invitations.id, invitationId), eq(invitations.contact, caller.authId)))
        .returning(),
    );
    await joinTeam(tx, { companyId, teamRole, userId: caller.id });
  });
}

/** The invitee declines, or an administrator of the inviting company cancels. */
export async function deleteInvitation(
  db: Database,
  caller: Caller,
  invitationId: string,
): Promise<void> {
  const isInvitee = eq(invitations.contact, caller.authId);
  const isSender =
    caller.isAdmin && caller.companyId ? eq(invitations.companyId, caller.companyId) : undefined;
  requireRow(
    await db
      .delete(invitations)
      .where(and(eq(invitations.id, invitationId), or(isInvitee, isSender)))
      .returning(),
  );
}
