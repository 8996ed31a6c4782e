export * from './awardLimit';
export * from './groups';
export * from './presets';
export * from './rosterOrder';
export * from './settingsItems';
export * from './visibility';
