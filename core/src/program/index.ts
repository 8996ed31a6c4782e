export * from './reportGroups';
export * from './timeZoneList';
export * from './timeZones';
