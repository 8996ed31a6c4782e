/** Reads rows by the columns that a header row names. */
import { readListRows, type ListOptions } from './listRows';
import { parseGradYear } from './numberCells';
import type { RosterError } from './parsedRoster';
import {
  createRejectedRow,
  hasSequentialJerseys,
  markJerseyAmbiguous,
  type PlayerRow,
  type SourceRow,
} from './rows';
import { normalizeName } from '../text';

/** Each pattern matches a header cell in lowercase, without spaces and punctuation. */
const HEADER_PATTERNS = [
  ['name', /^(player|athlete|student)?(full|display)?names?(lastfirst)?$|^lastfirst$/],
  ['player', /^(player|athlete|student|studentathlete)s?$/],
  ['firstName', /^(player|athlete|student)?(first(name)?|givenname|fname)$/],
  ['lastName', /^(player|athlete|student)?(last(name)?|familyname|surname|lname)$/],
  ['jersey', /^(jersey|uniform)(#|no|num|number)?$/],
  ['number', /^(player)?(#|no|num|number)$/],
  ['gradYear', /^(grad(uation)?(year|yr)?|classof|classyear|yog)$/],
  ['grade', /^(grade(level)?|gr)$/],
  ['class', /^(class|cl)$/],
  ['year', /^(year|yr)$/],
] as const;

type ColumnType = (typeof HEADER_PATTERNS)[number][0];
/** The type of each column. An unknown column has none. */
type Header = (ColumnType | undefined)[];

/** A header row and the rows up to the next one. */
interface Section {
  headerRow: SourceRow;
  rows: SourceRow[];
}

/** In order of preference. */
const YEAR_COLUMNS: ColumnType[] = ['gradYear', 'grade', 'class', 'year'];

/** More rows than this above the header are not a title, and are reported. */
const MAX_TITLE_ROW_COUNT = 5;

function parseHeader({ cells }: SourceRow): Header {
  return cells.map((cell) => {
    const label = normalizeName(cell).replace(/[ _:*()"]/g, '');
    return HEADER_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0];
  });
}

/** Lists the columns that together hold a whole name. */
function listNameColumns(header: Header): ColumnType[] {
  const alternatives: ColumnType[][] = [
    ['firstName', 'lastName'],
    ['name', 'lastName'],
    ['firstName', 'name'],
    ['name'],
    ['player'],
  ];
  return alternatives.find((types) => types.every((type) => header.includes(type))) ?? [];
}

export function isHeaderRow(row: SourceRow): boolean {
  return listNameColumns(parseHeader(row)).length > 0;
}

/** Distinguishes a data row with "Player" in its Role column from a repeated header. */
function hasPlayerName(row: SourceRow, header: Header): boolean {
  const labels = parseHeader(row);
  return listNameColumns(header)
    .map((type) => header.indexOf(type))
    .some((index) => row.cells[index] && !labels[index]);
}

/** A lone "Players" may be a title above the real header, or a subheading below it. */
function isPlayersHeading(row: SourceRow): boolean {
  return row.cells.filter(Boolean).length === 1 && parseHeader(row).includes('player');
}

function isSectionStart(row: SourceRow, currentSection: Section | undefined): boolean {
  if (!isHeaderRow(row)) return false;
  if (!currentSection) return true;
  const currentHeader = parseHeader(currentSection.headerRow);
  const isSubheading = isPlayersHeading(row) && currentHeader.length > 1;
  if (isSubheading) return false;
  const hasOtherLabel = parseHeader(row).some((type) => type && type !== 'player');
  if (hasOtherLabel && isPlayersHeading(currentSection.headerRow)) return true;
  return !hasPlayerName(row, currentHeader);
}

function splitSections(rows: readonly SourceRow[]): Section[] {
  const sections: Section[] = [];
  for (const row of rows) {
    const section = sections.at(-1);
    if (isSectionStart(row, section)) {
      sections.push({ headerRow: row, rows: [] });
    } else {
      section?.rows.push(row);
    }
  }
  return sections;
}

/** Leaves out a First or Last column if the Name column includes its words in most rows. */
function selectNameColumns(header: Header, rows: readonly SourceRow[]): ColumnType[] {
  const nameColumns = listNameColumns(header);
  if (!nameColumns.includes('name')) return nameColumns;
  const wholeNameRows = rows.filter(({ cells }) => {
    const listWords = (type: ColumnType): string[] =>
      normalizeName(cells[header.indexOf(type)] ?? '').split(' ');
    return nameColumns.flatMap(listWords).every((word) => listWords('name').includes(word));
  });
  return wholeNameRows.length > rows.length / 2 ? ['name'] : nameColumns;
}

function readSection({ headerRow, rows }: Section, options: ListOptions): PlayerRow[] {
  const header = parseHeader(headerRow);
  if (header.length === 1) return readListRows(rows, options);

  const nameColumns = selectNameColumns(header, rows);
  const isYear = (text: string): boolean => parseGradYear(text, options.schoolEndYear) !== null;
  // Beside a Jersey column, a "#" column is a row counter.
  const jerseyColumn = header.includes('jersey') ? 'jersey' : 'number';
  const playerRows = rows.map(({ rowNumber, cells }) => {
    if (cells.slice(header.length).some(Boolean)) return createRejectedRow(rowNumber, 'extraCells');
    const getCell = (type: ColumnType): string => cells[header.indexOf(type)] ?? '';
    const yearTexts = YEAR_COLUMNS.map(getCell);
    return {
      rowNumber,
      nameText: nameColumns.map(getCell).join(' ').trim(),
      jerseyText: getCell(jerseyColumn),
      yearText: yearTexts.find(isYear) ?? yearTexts.find(Boolean) ?? '',
    };
  });
  const isAmbiguous = jerseyColumn === 'number' && hasSequentialJerseys(playerRows);
  return isAmbiguous ? playerRows.map(markJerseyAmbiguous) : playerRows;
}

/** Finds a header that labels two columns alike, or that labels columns but no whole name. */
export function findHeaderError(rows: readonly SourceRow[]): RosterError | null {
  const sections = splitSections(rows);
  if (sections.length === 0) {
    const labelRow = rows
      .slice(0, MAX_TITLE_ROW_COUNT + 1)
      .find((row) => parseHeader(row).some(Boolean));
    return labelRow ? { rowNumber: labelRow.rowNumber, errorCode: 'missingNameColumn' } : null;
  }
  const section = sections.find(({ headerRow }) =>
    parseHeader(headerRow).some((type, index, header) => type && header.indexOf(type) !== index),
  );
  return section ? { rowNumber: section.headerRow.rowNumber, errorCode: 'duplicateColumn' } : null;
}

/** `rows` must include a header row. */
export function readTableRows(rows: readonly SourceRow[], options: ListOptions): PlayerRow[] {
  const titleRows = rows.slice(0, rows.findIndex(isHeaderRow));
  const reportedRows = titleRows.length > MAX_TITLE_ROW_COUNT ? titleRows : [];
  return [
    ...reportedRows.map((row) => createRejectedRow(row.rowNumber, 'aboveHeader')),
    ...splitSections(rows).flatMap((section) => readSection(section, options)),
  ];
}
