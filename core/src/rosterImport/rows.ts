import type { RosterErrorCode } from './parsedRoster';

export interface SourceRow {
  rowNumber: number;
  cells: string[];
}

/** The text of a row's three values. An absent value is ''. */
export interface PlayerRow {
  rowNumber: number;
  nameText: string;
  jerseyText: string;
  yearText: string;
  /** Why the row, or one of its numbers, could not be assigned to these values. */
  errorCode?: RosterErrorCode;
}

const MIN_ROW_COUNTER_LENGTH = 5;

export function createRejectedRow(rowNumber: number, errorCode: RosterErrorCode): PlayerRow {
  return { rowNumber, nameText: '', jerseyText: '', yearText: '', errorCode };
}

export function markJerseyAmbiguous(row: PlayerRow): PlayerRow {
  return row.jerseyText ? { errorCode: 'ambiguousNumber', ...row, jerseyText: '' } : row;
}

/** Numbers that run 1, 2, 3 and so on through every row may be a row counter, not jerseys. */
export function hasSequentialJerseys(rows: readonly PlayerRow[]): boolean {
  return (
    rows.length >= MIN_ROW_COUNTER_LENGTH &&
    rows.every((row, index) => row.errorCode !== undefined || Number(row.jerseyText) === index + 1)
  );
}
