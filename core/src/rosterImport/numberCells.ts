import * as v from 'valibot';

import { computeGradYear, SENIOR_GRADE } from './schoolYear';
import { gradYearSchema, jerseyNumberSchema } from '../schemas/fields';

const CLASS_NAME_PATTERNS: [grade: number, pattern: RegExp][] = [
  [9, /^(fr|frosh|fresh(m[ae]n)?)\.?$/i],
  [10, /^(so|soph(o?more)?)\.?$/i],
  [11, /^(jr|junior)\.?$/i],
  [12, /^(sr|senior)\.?$/i],
];
const GRADE_PATTERN = /^(?:grade )?(0?[1-9]|1[0-2])(?:th)?(?: grade)?$/i;
const YEAR_PATTERN = /^(?:class of )?['‘’]?(20)?(\d\d)$/i;

/** Spreadsheets may write the integer 12 as 12.0 or 12,00. */
function removeZeroFraction(text: string): string {
  return text.replace(/^(\d+)[.,]00?$/, '$1');
}

/** Returns null if `text` is not a jersey. Leading zeros are kept. */
export function parseJerseyNumber(text: string): string | null {
  const digits = removeZeroFraction(text.replace(/^[#'] ?/, ''));
  return v.is(jerseyNumberSchema, digits) ? digits : null;
}

function parseGrade(text: string): number | undefined {
  const digits = GRADE_PATTERN.exec(text)?.[1];
  return digits
    ? Number(digits)
    : CLASS_NAME_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Reads a year (2028, '28), a grade (11, 11th) or a class (Jr., Junior). Returns null otherwise. */
export function parseGradYear(text: string, schoolEndYear: number): number | null {
  const valueText = removeZeroFraction(text);
  const grade = parseGrade(valueText);
  if (grade !== undefined) return computeGradYear(grade, schoolEndYear);

  const [, century, yearDigits] = YEAR_PATTERN.exec(valueText) ?? [];
  const gradYear = Number(`20${yearDigits}`);
  // Two digits far from the current year are something else, such as a test score.
  const isPlausible = gradYear >= schoolEndYear - 1 && gradYear <= schoolEndYear + SENIOR_GRADE;
  return v.is(gradYearSchema, gradYear) && (century || isPlausible) ? gradYear : null;
}
