export const companyErrorStatuses = {
  time_zone_unknown: 422,
  last_administrator: 409,
  already_team_member: 409,
} as const;
