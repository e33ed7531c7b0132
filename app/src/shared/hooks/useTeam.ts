import type { Invitation, TeamMember } from '@podyezd/domain';
import type { QueryTopic } from '@/shared/api/queryClient';
import {
  acceptInvitation,
  deleteInvitation,
  fetchReceivedInvitations,
  fetchSentInvitations,
  fetchTeam,
  inviteTeamMember,
  removeTeamMember,
  setTeamRole,
} from '@/shared/services/teamService';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServerAction } from './useServerAction';

const TEAM_TOPICS: QueryTopic[] = ['company', 'profile'];

export function useTeam(): PagedQuery<TeamMember> {
  return usePagedQuery(['company', 'team'], fetchTeam, { staleTime: 0 });
}

export function useSentInvitations(): PagedQuery<Invitation> {
  return usePagedQuery(['company', 'invitations'], fetchSentInvitations, { staleTime: 0 });
}

export function useReceivedInvitations(): PagedQuery<Invitation> {
  return usePagedQuery(['profile', 'invitations'], fetchReceivedInvitations, { staleTime: 0 });
}

export function useSetTeamRole(): typeof setTeamRole {
  return useServerAction(setTeamRole, TEAM_TOPICS);
}

export function useRemoveTeamMember(): typeof removeTeamMember {
  return useServerAction(removeTeamMember, TEAM_TOPICS);
}

export function useInviteTeamMember(): typeof inviteTeamMember {
  return useServerAction(inviteTeamMember, TEAM_TOPICS);
}

export function useAcceptInvitation(): typeof acceptInvitation {
  return useServerAction(acceptInvitation, TEAM_TOPICS);
}

export function useDeleteInvitation(): typeof deleteInvitation {
  return useServerAction(deleteInvitation, TEAM_TOPICS);
}
