export * from './badgePreview';
export * from './goldCardPoints';
export * from './noSchoolDates';
