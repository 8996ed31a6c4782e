/** Limits that forms, callables and firestore.rules enforce. */
export const LIMITS = {
  minNameLength: 2,
  maxTeamNameLength: 40,
  maxSportLength: 40,
  maxSeasonNameLength: 40,
  maxDisplayNameLength: 30,
  minPasswordLength: 8,
  minGradYear: 2000,
  maxGradYear: 2100,

  maxPlayerCount: 150,
  /** Includes the head coach. */
  maxStaffCount: 20,
  maxCreatedTeamCount: 20,

  minAwardPoints: 1,
  maxAwardPoints: 10,
  maxNoteLength: 200,
  /** Keeps a player's award ledger under Firestore's 1 MiB document limit. */
  maxSeasonAwardCount: 5000,
  /** An award to more players than this is a team award, not an individual one. */
  maxIndividualBatchSize: 5,

  maxPresetCount: 20,
  maxPresetNameLength: 40,
  maxGroupCount: 20,
  maxGroupNameLength: 30,

  minRatingScale: 10,
  maxRatingScale: 1000,
  maxNoSchoolDateCount: 1000,

  maxLogoFileBytes: 5 * 1024 * 1024,
  /** Holds an incompressible 256 × 256 RGBA PNG in base64. */
  maxLogoUrlLength: 400_000,
  maxImportFileBytes: 1024 * 1024,
  maxImportRowCount: 1000,
} as const;
