import type { PlayerDetails } from '../records/team';

/** What each error leaves out of the import: the file, the row, or the row's jersey or year. */
export const ROSTER_ERROR_SCOPES = {
  fileTooLarge: 'file',
  tooManyRows: 'file',
  tooManyColumns: 'file',
  notUtf8: 'file',
  unbalancedQuote: 'file',
  missingNameColumn: 'file',
  duplicateColumn: 'file',
  noPlayers: 'file',

  missingName: 'row',
  invalidName: 'row',
  nameTooLong: 'row',
  garbledName: 'row',
  ambiguousName: 'row',
  notAPlayer: 'row',
  extraCells: 'row',
  aboveHeader: 'row',

  invalidJersey: 'field',
  invalidGradYear: 'field',
  ambiguousNumber: 'field',
} as const;

export type RosterErrorCode = keyof typeof ROSTER_ERROR_SCOPES;

export interface RosterError {
  /** Starts at 1 and counts empty rows, as a spreadsheet does. Null when no one row is the cause. */
  rowNumber: number | null;
  errorCode: RosterErrorCode;
}

export interface ParsedRoster {
  players: PlayerDetails[];
  errors: RosterError[];
}

export function createRejectedRoster(
  errorCode: RosterErrorCode,
  rowNumber: number | null = null,
): ParsedRoster {
  return { players: [], errors: [{ rowNumber, errorCode }] };
}

export interface RosterErrorGroup {
  errorCode: RosterErrorCode;
  rowCount: number;
  /** Runs of consecutive rows. */
  rowRanges: { firstRowNumber: number; lastRowNumber: number }[];
}

/** Groups the errors that have a row by `errorCode`. `errors` must be in row order. */
export function groupRosterErrors(errors: readonly RosterError[]): RosterErrorGroup[] {
  const groupsByCode = new Map<RosterErrorCode, RosterErrorGroup>();
  for (const { errorCode, rowNumber } of errors) {
    if (rowNumber === null) continue;
    const group = groupsByCode.get(errorCode) ?? { errorCode, rowCount: 0, rowRanges: [] };
    groupsByCode.set(errorCode, group);
    group.rowCount += 1;
    const range = group.rowRanges.at(-1);
    if (range?.lastRowNumber === rowNumber - 1) range.lastRowNumber = rowNumber;
    else group.rowRanges.push({ firstRowNumber: rowNumber, lastRowNumber: rowNumber });
  }
  return [...groupsByCode.values()];
}
