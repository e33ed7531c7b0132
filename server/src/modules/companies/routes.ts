import {
  companySchema,
  companySettingsSchema,
  createPageSchema,
  idParamsSchema,
  inboxCountsSchema,
  invitationInputSchema,
  invitationSchema,
  pageQuerySchema,
  teamMemberSchema,
  teamRoleInputSchema,
} from '@podyezd/domain';
import { runTransaction } from '../../db/database';
import { defineRoute } from '../../http/route';
import { loadCompany, toCompany, updateCompanySettings } from './companySettings';
import { getInboxCounts } from './inboxCounts';
import {
  acceptInvitation,
  deleteInvitation,
  inviteTeamMember,
  listReceivedInvitations,
  listSentInvitations,
} from './invitations';
import { listTeamMembers, setTeamRole } from './team';

export const companyRoutes = [
  defineRoute({
    method: 'get',
    path: '/company',
    summary: "Get the caller's company",
    access: 'team',
    response: companySchema,
    handle: async ({ context, caller }) =>
      toCompany(await loadCompany(context.db, caller.companyId), context.clock.now()),
  }),
  defineRoute({
    method: 'put',
    path: '/company',
    summary: "Update the company's settings",
    access: 'admin',
    body: companySettingsSchema,
    response: companySchema,
    handle: ({ context, caller, body }) => updateCompanySettings(context, caller.companyId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/company/inbox',
    summary: 'Count the items that wait for staff',
    access: 'staff',
    response: inboxCountsSchema,
    handle: ({ context, caller }) => getInboxCounts(context, caller.companyId),
  }),
  defineRoute({
    method: 'get',
    path: '/company/team',
    summary: 'List the team',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(teamMemberSchema),
    handle: ({ context, caller, query }) => listTeamMembers(context.db, caller.companyId, query),
  }),
  defineRoute({
    method: 'put',
    path: '/company/team/{id}',
    summary: "Change a team member's role",
    access: 'admin',
    params: idParamsSchema,
    body: teamRoleInputSchema,
    handle: ({ context: { db, clock }, caller: { companyId }, params, body }) =>
      runTransaction(db, (tx) =>
        setTeamRole(tx, {
          companyId,
          userId: params.id,
          teamRole: body.teamRole,
          now: clock.now(),
        }),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/company/team/{id}',
    summary: 'Remove a team member',
    access: 'admin',
    params: idParamsSchema,
    handle: ({ context: { db, clock }, caller: { companyId }, params }) =>
      runTransaction(db, (tx) =>
        setTeamRole(tx, { companyId, userId: params.id, teamRole: null, now: clock.now() }),
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/company/invitations',
    summary: "List the company's unanswered invitations",
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(invitationSchema),
    handle: ({ context, caller, query }) =>
      listSentInvitations(context.db, caller.companyId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/company/invitations',
    summary: 'Invite a person to the team',
    access: 'admin',
    body: invitationInputSchema,
    handle: ({ context, caller, body }) => inviteTeamMember(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/invitations',
    summary: 'List the invitations addressed to the caller',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(invitationSchema),
    handle: ({ context, caller, query }) => listReceivedInvitations(context.db, caller, query),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/{id}/accept',
    summary: 'Accept an invitation',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, caller, params }) => acceptInvitation(context, caller, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/invitations/{id}',
    summary: 'Decline or cancel an invitation',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, caller, params }) => deleteInvitation(context.db, caller, params.id),
  }),
];
