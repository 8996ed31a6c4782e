import {
  getDayEnd,
  getDayStart,
  getNextSchoolDay,
  getTeamDate,
  getWeekStartDate,
  shiftDate,
} from './calendar';

const DATES_OF_2026 = Array.from({ length: 365 }, (_, index) => shiftDate('2026-01-01', index));

test.each([
  'America/New_York',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  // Offsets that are not whole hours
  'America/St_Johns',
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  // Daylight-saving changes that skip or repeat the time around midnight
  'America/Havana',
  'America/Santiago',
  'Atlantic/Azores',
  'Africa/Cairo',
  'Asia/Beirut',
])('every day of 2026 in %s starts where Intl changes the date', (timeZone) => {
  const { format } = new Intl.DateTimeFormat('sv', { timeZone });
  for (const date of DATES_OF_2026) {
    const dayStart = getDayStart(date, timeZone);
    const instants = [dayStart - 1, dayStart];
    const expectedDates = [shiftDate(date, -1), date];

    expect(instants.map(format)).toEqual(expectedDates);
    expect(instants.map((instant) => getTeamDate(instant, timeZone))).toEqual(expectedDates);
  }
});

test.each([
  ['2026-03-08', 'America/New_York', 23],
  ['2026-11-01', 'America/New_York', 25],
  ['2026-10-04', 'Australia/Lord_Howe', 23.5],
])('%s in %s lasts %d hours', (date, timeZone, hourCount) => {
  expect(getDayEnd(date, timeZone) - getDayStart(date, timeZone)).toBe(hourCount * 3_600_000);
});

test('shiftDate counts a leap day', () => {
  expect(shiftDate('2028-03-01', -1)).toBe('2028-02-29');
});

test.each(['2026-12-28', '2027-01-03'])('the week of %s starts on Monday 2026-12-28', (date) => {
  expect(getWeekStartDate(date)).toBe('2026-12-28');
});

test('getNextSchoolDay skips weekends and no-school dates', () => {
  expect(getNextSchoolDay('2026-09-04', new Set(['2026-09-07']))).toBe('2026-09-08');
});
