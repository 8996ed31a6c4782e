const JULY_MONTH_INDEX = 6;
export const SENIOR_GRADE = 12;

/** Returns the year in which the school year of `date` ends. One starts on July 1, local time. */
export function getSchoolEndYear(date: Date): number {
  return date.getFullYear() + (date.getMonth() >= JULY_MONTH_INDEX ? 1 : 0);
}

export function computeGradYear(grade: number, schoolEndYear: number): number {
  return schoolEndYear + SENIOR_GRADE - grade;
}
