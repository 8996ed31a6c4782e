import { addNoSchoolDates, listNoSchoolIntervals, removeNoSchoolDates } from './noSchoolDates';

const FRIDAY_TO_MONDAY = { startDate: '2027-01-01', endDate: '2027-01-04' };

test('adding an interval skips its weekend and repeats no date', () => {
  expect(addNoSchoolDates(['2027-01-04'], FRIDAY_TO_MONDAY)).toEqual(['2027-01-01', '2027-01-04']);
});

test('removing an interval includes both ends', () => {
  const dates = ['2026-12-31', '2027-01-01', '2027-01-04', '2027-01-05'];

  expect(removeNoSchoolDates(dates, FRIDAY_TO_MONDAY)).toEqual(['2026-12-31', '2027-01-05']);
});

test('an interval spans a weekend and ends at a school day', () => {
  expect(listNoSchoolIntervals(['2027-01-01', '2027-01-04', '2027-01-06'])).toEqual([
    FRIDAY_TO_MONDAY,
    { startDate: '2027-01-06', endDate: '2027-01-06' },
  ]);
});
