import type { Invitation, InvitationInput, Page, TeamMember, TeamRole } from '@podyezd/domain';
import { fetchJson, sendRequest } from '@/shared/api/httpClient';

export function fetchTeam(cursor?: string): Promise<Page<TeamMember>> {
  return fetchJson('/company/team', { cursor });
}

export function setTeamRole(userId: string, teamRole: TeamRole): Promise<void> {
  return sendRequest('PUT', `/company/team/${userId}`, { teamRole });
}

export function removeTeamMember(userId: string): Promise<void> {
  return sendRequest('DELETE', `/company/team/${userId}`);
}

export function fetchSentInvitations(cursor?: string): Promise<Page<Invitation>> {
  return fetchJson('/company/invitations', { cursor });
}

export function fetchReceivedInvitations(cursor?: string): Promise<Page<Invitation>> {
  return fetchJson('/invitations', { cursor });
}

export function inviteTeamMember(input: InvitationInput): Promise<void> {
  return sendRequest('POST', '/company/invitations', input);
}

export function acceptInvitation(invitationId: string): Promise<void> {
  return sendRequest('POST', `/invitations/${invitationId}/accept`);
}

export function deleteInvitation(invitationId: string): Promise<void> {
  return sendRequest('DELETE', `/invitations/${invitationId}`);
}
