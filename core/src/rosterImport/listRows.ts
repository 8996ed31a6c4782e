/** Reads rows that have no header, by the form of each value. */
import { NAME_SUFFIX_PATTERN } from './nameCells';
import { parseGradYear, parseJerseyNumber } from './numberCells';
import {
  createRejectedRow,
  hasSequentialJerseys,
  markJerseyAmbiguous,
  type PlayerRow,
  type SourceRow,
} from './rows';

export interface ListOptions {
  schoolEndYear: number;
  /** The cells were split at a comma and a space, so two of them may be one "Smith, John". */
  hasTypedCommas: boolean;
}

interface ListContext extends ListOptions {
  /** Some row names a class, so the Jr. of "John Smith, Jr." is a class too. */
  hasClasses: boolean;
}

interface ListRow {
  rowNumber: number;
  names: string[];
  numbers: string[];
  years: string[];
  /** The last number, if it follows the name. */
  trailingNumber: string | undefined;
}

const LIST_MARKER_PATTERN = /^(?:\(?(\d+)[.)](?!\d)|[-–—*•·◦▪●]) ?/;
const POSITION = '(?:QB|RB|FB|WR|TE|O[LTGF]|D[LTEBH]|[IOM]?LB|CB|[FS]S|[PS][GF]|GK|MF)';
const POSITION_PATTERN = new RegExp(`^(${POSITION}|[CDFGKMPS])(/[A-Z]{1,3})*$`);
/** Captures the jersey, the name and the details of "12 John Smith QB '28". */
const LINE_PATTERN = new RegExp(
  `^(?:(#?\\d{1,3})[ :–—-]+)?(\\p{L}\\S*(?: .*?)??)(?:[ (–—-]*[ (]([#'‘’]?\\d.*|${POSITION}\\b.*))?$`,
  'u',
);
const HIGH_SCHOOL_GRADE_PATTERN = /^(9|1[0-2])(\.0)?$/;
/** The classes that, unlike Jr. and Senior, are never part of a name. */
const UNAMBIGUOUS_CLASS_PATTERN = /(^| )(fr\.|so\.|soph\.?|freshman|sophomore)$|^(fr|so)$/i;
const TRAILING_CLASS_SEPARATOR = / (?=(?:fr|so|soph|jr|sr|freshman|sophomore|junior|senior)\.?$)/i;

function splitCell(cell: string, cellIndex: number): string[] {
  const [, jersey = '', name = cell, details = ''] = LINE_PATTERN.exec(cell) ?? [];
  // The tail belongs to the name in "Player 2" and in "JUAN CARLOS DE LA CRUZ".
  const isOneWord = !name.includes(' ');
  const isPartOfName = /^[A-Z]/.test(details)
    ? isOneWord || name === name.toUpperCase()
    : isOneWord && cellIndex === 0 && /^\d/.test(details);
  return isPartOfName ? [jersey, `${name} ${details}`] : [jersey, name, ...details.split(/[ ()]/)];
}

function listValues(
  cells: readonly string[],
  { schoolEndYear, hasClasses }: ListContext,
): string[] {
  return cells
    .map((cell) => cell.replace(LIST_MARKER_PATTERN, ''))
    .flatMap((cell, index) =>
      hasClasses && index === cells.length - 1 ? cell.split(TRAILING_CLASS_SEPARATOR) : cell,
    )
    .flatMap((cell, index) => (parseGradYear(cell, schoolEndYear) ? cell : splitCell(cell, index)))
    .filter(Boolean);
}

function classifyValues({ rowNumber, cells }: SourceRow, context: ListContext): ListRow {
  const row: ListRow = { rowNumber, names: [], numbers: [], years: [], trailingNumber: undefined };
  const allowsSuffix = context.hasTypedCommas && !context.hasClasses;
  const values = listValues(cells, context);
  for (const [index, value] of values.entries()) {
    const previousValue = values[index - 1] ?? '';
    const followsName = previousValue === row.names.at(-1);
    // After a lone surname, "Junior" and "K" are given names, not a class and a position.
    const isGivenName =
      followsName && row.names.length === 1 && /^\S+ \p{L}+$/u.test(`${previousValue} ${value}`);
    if (allowsSuffix && followsName && NAME_SUFFIX_PATTERN.test(value)) {
      row.names.push(`${row.names.pop()}, ${value}`);
    } else if (isGivenName) {
      row.names.push(value);
    } else if (!value.startsWith("'") && parseJerseyNumber(value) !== null) {
      row.numbers.push(value);
      if (row.names.length > 0) row.trailingNumber = value;
    } else if (parseGradYear(value, context.schoolEndYear) !== null) {
      row.years.push(value);
    } else if (/\p{L}/u.test(value) && !value.includes('@') && !POSITION_PATTERN.test(value)) {
      row.names.push(value);
    }
  }
  return row;
}

/** Decides, from all rows together, which numbers are jerseys and which are grades. */
function assignValues(rows: readonly ListRow[], options: ListOptions): PlayerRow[] {
  const maxNameCount = options.hasTypedCommas ? 2 : 1;
  const mayEndWithGrade = rows.every(
    ({ years, trailingNumber }) =>
      years.length === 0 && (!trailingNumber || HIGH_SCHOOL_GRADE_PATTERN.test(trailingNumber)),
  );
  const endsWithGrade = mayEndWithGrade && rows.some(({ numbers }) => numbers.length > 1);
  const listJerseys = ({ numbers, trailingNumber }: ListRow): string[] =>
    endsWithGrade && trailingNumber ? numbers.slice(0, -1) : numbers;

  const playerRows = rows.map((row) =>
    row.names.length > maxNameCount
      ? createRejectedRow(row.rowNumber, 'ambiguousName')
      : {
          rowNumber: row.rowNumber,
          nameText: row.names.join(', '),
          jerseyText: listJerseys(row).join(' '),
          yearText: endsWithGrade ? (row.trailingNumber ?? '') : row.years.join(' '),
        },
  );
  const isAmbiguous =
    (mayEndWithGrade && !endsWithGrade && rows.some((row) => row.trailingNumber)) ||
    rows.some((row) => listJerseys(row).length > 1) ||
    hasSequentialJerseys(playerRows);
  return isAmbiguous ? playerRows.map(markJerseyAmbiguous) : playerRows;
}

/** Markers such as "12." that neither count up by one nor restart at 1 may be jerseys. */
function hasIrregularMarkers(rows: readonly SourceRow[]): boolean {
  return rows
    .flatMap(({ cells }) => LIST_MARKER_PATTERN.exec(cells[0] ?? '')?.[1] ?? [])
    .map(Number)
    .some(
      (marker, index, markers) => index > 0 && marker !== 1 && markers[index - 1] !== marker - 1,
    );
}

export function readListRows(sourceRows: readonly SourceRow[], options: ListOptions): PlayerRow[] {
  const hasClasses = sourceRows.some(({ cells }) =>
    cells.some((cell) => UNAMBIGUOUS_CLASS_PATTERN.test(cell)),
  );
  const playerRows = assignValues(
    sourceRows.map((row) => classifyValues(row, { ...options, hasClasses })),
    options,
  );
  if (!hasIrregularMarkers(sourceRows) || playerRows.some((row) => row.jerseyText))
    return playerRows;
  return playerRows.map((row) => ({ errorCode: 'ambiguousNumber', ...row }));
}
