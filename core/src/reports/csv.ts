import Papa from 'papaparse';

/** Papa's default pattern misses a formula that contains a line break. */
const FORMULA_PREFIX = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

export interface CsvColumn<TRow> {
  header: string;
  getValue: (row: TRow) => string | number | null;
}

/** Starts with a byte-order mark, without which Excel does not decode UTF-8. */
export function formatCsv<TRow>(
  columns: readonly CsvColumn<TRow>[],
  rows: readonly TRow[],
): string {
  const cells = [
    columns.map((column) => column.header),
    ...rows.map((row) => columns.map((column) => column.getValue(row))),
  ];
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse(cells, {
      escapeFormulae: FORMULA_PREFIX,
      // A spreadsheet may also split unquoted text at a semicolon or a tab.
      quotes: (value: unknown) => typeof value === 'string' && /[;\t]/.test(value),
    })
  );
}
