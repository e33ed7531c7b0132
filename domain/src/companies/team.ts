import { z } from 'zod';
import { contactSchema, type User } from '../accounts';
import { idSchema } from '../common';

/** `admin` is a staff member who also manages the team and the company settings. */
export const TEAM_ROLES = ['staff', 'tradesperson', 'admin'] as const;
export type TeamRole = (typeof TEAM_ROLES)[number];

export function getTeamRole(user: Pick<User, 'role' | 'isAdmin'>): TeamRole {
  if (user.isAdmin) return 'admin';
  return user.role === 'staff' ? 'staff' : 'tradesperson';
}

export const teamRoleInputSchema = z.object({ teamRole: z.enum(TEAM_ROLES) });

export const teamMemberSchema = teamRoleInputSchema
  .extend({ id: idSchema, name: z.string(), contact: z.string() })
  .meta({ id: 'TeamMember' });
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const invitationInputSchema = teamRoleInputSchema.extend({ contact: contactSchema });
export type InvitationInput = z.infer<typeof invitationInputSchema>;

export const invitationSchema = invitationInputSchema
  .extend({ id: idSchema, companyName: z.string() })
  .meta({ id: 'Invitation' });
export type Invitation = z.infer<typeof invitationSchema>;
