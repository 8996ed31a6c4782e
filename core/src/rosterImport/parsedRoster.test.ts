import { groupRosterErrors } from './parsedRoster';

test('errors are grouped by code, and consecutive rows merge into a range', () => {
  const errors = [
    { rowNumber: 2, errorCode: 'invalidJersey' },
    { rowNumber: 3, errorCode: 'invalidJersey' },
    { rowNumber: 4, errorCode: 'missingName' },
    { rowNumber: 5, errorCode: 'invalidJersey' },
  ];

  expect(groupRosterErrors(errors)).toEqual([
    {
      errorCode: 'invalidJersey',
      rowCount: 3,
      rowRanges: [
        { firstRowNumber: 2, lastRowNumber: 3 },
        { firstRowNumber: 5, lastRowNumber: 5 },
      ],
    },
    { errorCode: 'missingName', rowCount: 1, rowRanges: [{ firstRowNumber: 4, lastRowNumber: 4 }] },
  ]);
});
