export * from './graduates';
export * from './logo';
export * from './reportGroups';
export * from './schoolColors';
export * from './timeZoneList';
export * from './timeZones';
export * from './tutorial';
