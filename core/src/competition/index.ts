export * from './groupLeaderboard';
export * from './ovrTrend';
export * from './posts';
