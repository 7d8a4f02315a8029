export const TEAM_ERROR_CODES = ['last_admin'] as const;
