export * from './nextOvrStep';
export * from './teamInsights';
export * from '../reports/csv';
export * from '../reports/fileName';
export * from '../reports/handout';
export * from '../reports/html';
export * from '../reports/tables';
