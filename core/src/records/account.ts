export interface UserRecord {
  id: string;
  authProviderId: string;
  displayName: string;
  avatarUrl: null;
  lastTeamId: string | null;
  createdAt: number;
}

export interface DeviceToken {
  userId: string;
  token: string;
  platform: string;
  updatedAt: number;
}

export interface AccountLimits {
  /** Epoch milliseconds of the recent `joinTeam` calls with an unknown code. */
  failedJoinInstants: number[];
  createdTeamCount: number;
}
