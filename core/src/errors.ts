/** Why a callable refused a request. It is sent as `details.errorCode`, and the app translates it. */
export const REFUSAL_CODES = [
  'signedOut',
  'invalidInput',
  'notAllowed',
  'teamNotFound',
  'memberNotFound',
  'codeNotFound',
  'tooManyAttempts',
  'staffRoleRequired',
  'staffCodeRequired',
  'removedFromTeam',
  'teamFull',
  'staffFull',
  'tooManyTeams',
  'ownsTeam',
  'seasonClosed',
  'seasonStillActive',
  'playerAlreadyClaimed',
] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];
