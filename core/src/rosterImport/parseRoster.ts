import Papa from 'papaparse';

import { readListRows, type ListOptions } from './listRows';
import { detectLastNameFirst, parseDisplayName } from './nameCells';
import { parseGradYear, parseJerseyNumber } from './numberCells';
import { createRejectedRoster, ROSTER_ERROR_SCOPES, type ParsedRoster } from './parsedRoster';
import type { PlayerRow, SourceRow } from './rows';
import { findHeaderError, isHeaderRow, readTableRows } from './tableRows';
import { LIMITS } from '../limits';
import { cleanSingleLine } from '../text';

type RosterCell = string | number | boolean | Date | null;
type CellRows = readonly (readonly RosterCell[])[];

export interface RosterOptions {
  /** The year in which today's seniors graduate. See `getSchoolEndYear`. */
  schoolEndYear: number;
}

/** Far longer than any name. It bounds the time that patterns spend on a cell. */
const MAX_CELL_LENGTH = 100;
const MAX_COLUMN_COUNT = 500;
const TOTALS_PATTERN =
  /^((grand |sub|team )?totals?\b.*|(count|sum)[: \d]*|\d+ (players|athletes)( total)?)$/i;
const TOTAL_LABEL_PATTERN = /^(grand |sub|team )?totals?( players| athletes)?[: \d]*$/i;
const QUANTITY_PATTERN = /^(\P{L}+|players|athletes|.*: ?\d+)$/iu;
const BLANK_PATTERN = /^[-–—]*$/;

function formatCell(cell: RosterCell): string {
  const text = cell instanceof Date ? cell.toJSON() : cell;
  return cleanSingleLine(String(text ?? '')).slice(0, MAX_CELL_LENGTH);
}

function hasValue(cell: RosterCell): boolean {
  return cell !== null && cell !== '';
}

/** Beside other words, a label may be a name or a note, as in "Sum,Kevin" and "Total due,Bo Li". */
function isTotalsRow(values: readonly string[]): boolean {
  if (TOTAL_LABEL_PATTERN.test(values[0] ?? '')) return true;
  const otherValues = values.filter((value) => !TOTALS_PATTERN.test(value));
  return (
    otherValues.length < values.length && otherValues.every((value) => QUANTITY_PATTERN.test(value))
  );
}

/** Numbers the rows, and drops empty rows and totals. */
function listSourceRows(cellRows: CellRows): SourceRow[] {
  return cellRows.flatMap((rawCells, index) => {
    if (!rawCells.some(hasValue)) return [];
    const cells = rawCells.map(formatCell);
    const values = cells.filter((cell) => !BLANK_PATTERN.test(cell));
    return values.length === 0 || isTotalsRow(values) ? [] : [{ rowNumber: index + 1, cells }];
  });
}

function parsePlayerRow(
  row: PlayerRow,
  schoolEndYear: number,
  isLastNameFirst: boolean,
): ParsedRoster {
  const { rowNumber, nameText, jerseyText, yearText } = row;
  if (row.errorCode && ROSTER_ERROR_SCOPES[row.errorCode] === 'row') {
    return createRejectedRoster(row.errorCode, rowNumber);
  }
  const name = parseDisplayName(nameText, isLastNameFirst);
  if ('errorCode' in name) return createRejectedRoster(name.errorCode, rowNumber);

  const jerseyNumber = parseJerseyNumber(jerseyText);
  const gradYear = parseGradYear(yearText, schoolEndYear);
  const errorCodes = row.errorCode ? [row.errorCode] : [];
  if (jerseyNumber === null && !BLANK_PATTERN.test(jerseyText)) errorCodes.push('invalidJersey');
  if (gradYear === null && !BLANK_PATTERN.test(yearText)) errorCodes.push('invalidGradYear');
  return {
    players: [{ displayName: name.displayName, jerseyNumber, gradYear }],
    errors: errorCodes.map((errorCode) => ({ rowNumber, errorCode })),
  };
}

function parseCellRows(cellRows: CellRows, options: ListOptions): ParsedRoster {
  const filledRows = cellRows.filter((cells) => cells.some(hasValue));
  if (filledRows.length > LIMITS.maxImportRowCount) return createRejectedRoster('tooManyRows');
  if (filledRows.some((cells) => cells.filter(hasValue).length > MAX_COLUMN_COUNT)) {
    return createRejectedRoster('tooManyColumns');
  }

  const rows = listSourceRows(cellRows);
  const headerError = findHeaderError(rows);
  if (headerError) return { players: [], errors: [headerError] };

  const readRows = rows.some(isHeaderRow) ? readTableRows : readListRows;
  const playerRows = readRows(rows, options);
  if (playerRows.length === 0) return createRejectedRoster('noPlayers');

  const isLastNameFirst = detectLastNameFirst(playerRows.map((row) => row.nameText));
  const results = playerRows.map((row) =>
    parsePlayerRow(row, options.schoolEndYear, isLastNameFirst),
  );
  return {
    players: results.flatMap((result) => result.players),
    errors: results.flatMap((result) => result.errors),
  };
}

/** Finds the first sheet of a workbook that has a name column, or else the one with most rows. */
export function findRosterSheet<T extends { data: CellRows }>(sheets: readonly T[]): T | undefined {
  return (
    sheets.find(({ data }) => listSourceRows(data).some(isHeaderRow)) ??
    [...sheets].sort((left, right) => right.data.length - left.data.length)[0]
  );
}

/** Reads the rows of a spreadsheet. */
export function parseRosterRows(cellRows: CellRows, options: RosterOptions): ParsedRoster {
  return parseCellRows(cellRows, { ...options, hasTypedCommas: false });
}

/**
 * Prefers a tab or a semicolon, because names hold commas. Papa Parse's own guess splits
 * "Smith, John" in a tab-delimited table, and fails on two columns under a title.
 */
function selectDelimiter(lines: readonly string[]): string {
  const countLines = (delimiter: string): number =>
    lines.filter((line) => line.includes(delimiter)).length;
  return ['\t', ';'].find((delimiter) => countLines(delimiter) > countLines(',') / 2) ?? ',';
}

/** Reads a list of names or a table, as pasted or as the text of a CSV file. */
export function parseRosterText(text: string, options: RosterOptions): ParsedRoster {
  if (text.length > LIMITS.maxImportFileBytes) return createRejectedRoster('fileTooLarge');
  // UTF-16 without a byte-order mark decodes as UTF-8 with a NUL beside each ASCII character.
  if (text.includes('\0')) return createRejectedRoster('notUtf8');

  const lines = text.split(/\r\n|[\n\r\u2028]/);
  const delimiter = selectDelimiter(lines);
  const { data, errors } = Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n' });
  if (errors[0]) return createRejectedRoster('unbalancedQuote', (errors[0].row ?? 0) + 1);

  const hasTypedCommas = delimiter === ',' && data.some((cells) => /^\s/.test(cells[1] ?? ''));
  return parseCellRows(data, { ...options, hasTypedCommas });
}

export function decodeRosterBytes(
  bytes: Uint8Array | ArrayBuffer,
): { text: string } | { errorCode: 'fileTooLarge' | 'notUtf8' } {
  if (bytes.byteLength > LIMITS.maxImportFileBytes) return { errorCode: 'fileTooLarge' };
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    return { text: decoder.decode(bytes) };
  } catch {
    return { errorCode: 'notUtf8' };
  }
}
