import fc from 'fast-check';
import * as v from 'valibot';

import { LIMITS } from '../limits';
import {
  decodeRosterBytes,
  findRosterSheet,
  parseRosterRows,
  parseRosterText,
} from './parseRoster';
import { displayNameSchema } from '../schemas/fields';

const OPTIONS = { schoolEndYear: 2027 };
const JOHN = ['John Smith', '7', 2028];
const ANA = ['Ana Müller', '23', 2027];

function summarizeRoster({ players, errors }) {
  return {
    players: players.map((player) => [player.displayName, player.jerseyNumber, player.gradYear]),
    errors: errors.map((error) => [error.rowNumber, error.errorCode]),
  };
}

function parseText(text) {
  return summarizeRoster(parseRosterText(text, OPTIONS));
}

test.each([
  ['a clean table', 'Name,Jersey,Grad Year\nJohn Smith,7,2028\nAna Müller,23,2027'],
  [
    'other header spellings',
    ' GRAD_YEAR ;No.;player name\r\n2028;#7;John Smith\r\n2027;#23;Ana Müller\r\n',
  ],
  ['a byte-order mark and CR', '\ufeff"Player",#,Class\rJohn Smith,7,Jr.\rAna Müller,23,Senior'],
  ['First and Last', "Last,First,Pos,Number,Class\nSmith,John,QB,7,'28\nMüller,Ana,K,23,’27"],
  ['Name and Last Name', 'Name,Last Name,#,Grade\nJohn,Smith,7.0,11th\nAna,Müller,23.0,12.0'],
  [
    'a title and totals',
    'Eagles, 2026\n\nName\t#\tGrade\nSmith, John\t7\t11\n\t\t\nMüller, Ana\t23\t12\nTotal\t2',
  ],
  ['a repeated header', 'Name,#,Yr\nJohn Smith,7,JR\nYr,Name,#\nSR,Ana Müller,23'],
  ['a "Players" title', 'Players,,,\nPos,Name,#,Grade\nQB,John Smith,7,11\nK,Ana Müller,23,12'],
  ['totals after a number', '#,Name,Grade\n7,John Smith,11\n23,Ana Müller,12\n2,Total,'],
  [
    'totals beside other words',
    'Name,#,Grade\nJohn Smith,7,11\nAna Müller,23,12\nGrand Total,2,N/A',
  ],
  ['totals that end with "players"', 'John Smith,7,2028\nAna Müller,23,2027\nTotal,2,players'],
  ['a count that ends with "players"', 'John Smith,7,2028\nAna Müller,23,2027\nCount,2,players'],
  ['a note about a total', 'Note,Name,#,Grade\nTotal due,John Smith,7,11\n,Ana Müller,23,12'],
  ['a Count column', 'Count,Name,#,Grade\n1,John Smith,7,11\n2,Ana Müller,23,12'],
  [
    'Full Name beside First Name',
    'Full Name,First Name,#,Grade\nJohn Smith,John,7,11\nAna Müller,Ana,23,12',
  ],
  [
    'a whole Name beside Last Name',
    'Name;Last Name;#;Grade\nSmith, John;Smith;7;11\nMüller, Ana;Müller;23;12',
  ],
  ['letter grades beside Class', 'Name,#,Class,Grade\nJohn Smith,7,2028,A\nAna Müller,23,2027,B'],
  ['a row counter', '#,Name,Jersey #,Grade\n1,John Smith,7,11\n2,Ana Müller,23,12'],
  ['a Role column', 'Name,Role,#,Grade\nJohn Smith,Player,7,11\nAna Müller,Player,23,12'],
  ['two year columns', 'Name,#,Grade,Grad Year\nJohn Smith,7,A,2028\nAna Müller,23,12,'],
  ['cells without a header', '7\tJohn Smith\tQB\tJr.\t6-1\n23\tMüller, Ana\tK/P\tSr.\t5-8'],
  ['cells that end with a grade', 'John Smith\t7\t11\nAna Müller\t23\t12'],
  ['typed commas', 'John Smith, 7, 2028\nMüller, Ana, #23, Class of 2027'],
  ['typed lines', "7 John Smith QB Junior\n#23 - Ana Müller '27"],
  ['a numbered list', '1. John Smith (#7) 2028\n2) Ana Müller - 23 2027'],
])('reads %s', (_, text) => {
  expect(parseText(text)).toEqual({ players: [JOHN, ANA], errors: [] });
});

test.each([
  ['John Smith\n\nBo Li\n', ['John Smith', 'Bo Li']],
  ['• John Smith\n- Bo Li\n3.\tEli Yazzie', ['John Smith', 'Bo Li', 'Eli Yazzie']],
  ['Name\nSmith, John\nDe La Cruz, Juan Carlos', ['John Smith', 'Juan Carlos De La Cruz']],
  ['John Smith, Jr.\nBo Li III', ['John Smith, Jr.', 'Bo Li III']],
  ['Smith Jr., John\nLi, Bo, III\nKing, Jr., Al', ['John Smith Jr.', 'Bo Li III', 'Al King Jr.']],
  ['Seau, Junior\nSmith, K', ['Junior Seau', 'K Smith']],
  ['TJ O’NEIL-MCCOY JR\nMÜLLER, ANA\nAMY NG', ['TJ O’Neil-McCoy Jr', 'Ana Müller', 'Amy Ng']],
  ['JUAN CARLOS DE LA CRUZ\nJuan DE SOTO', ['Juan Carlos De La Cruz', 'Juan De Soto']],
  ['DeShawn van der Berg\n王伟\nJOÃO Nguyễn', ['DeShawn van der Berg', '王伟', 'João Nguyễn']],
  ['Name,\nJohn Smith,Player\nBo Li,Manager', ['John Smith', 'Bo Li']],
  ['Pos,Name\nQB,John Smith\nName\nBo Li', ['John Smith', 'Bo Li']],
  ['Player\nJohn Smith\nPlayer\nBo Li', ['John Smith', 'Bo Li']],
  ['Name,Note\nJohn Smith 3rd,Total due', ['John Smith 3rd']],
  ['Last,First\nSum,Kevin\nCount,Al', ['Kevin Sum', 'Al Count']],
  ['Robert "Bo" Smith\nPlayer 2', ['Robert "Bo" Smith', 'Player 2']],
])('reads the names in %j', (text, expectedNames) => {
  const players = expectedNames.map((name) => [name, null, null]);
  expect(parseText(text)).toEqual({ players, errors: [] });
});

test.each(['John Smith, Jr.\nBo Li, So.', 'John Smith Junior\nBo Li Sophomore'])(
  'reads a junior beside a sophomore in %j',
  (text) => {
    expect(parseText(text).players).toEqual([
      ['John Smith', null, 2028],
      ['Bo Li', null, 2029],
    ]);
  },
);

test.each(['Name,Jersey\nAl Ray,0\nBo Li,00\nCy Fox,', '0 Al Ray\n00 Bo Li\nCy Fox'])(
  'case 20: jerseys 0, 00 and blank stay distinct in %j',
  (text) => {
    expect(parseText(text).players.map(([, jerseyNumber]) => jerseyNumber)).toEqual([
      '0',
      '00',
      null,
    ]);
  },
);

test('keeps a player without an unreadable jersey and year, and reports both', () => {
  expect(parseText('Name,#,Grade\n\nJohn Smith,7/12,85')).toEqual({
    players: [['John Smith', null, null]],
    errors: [
      [3, 'invalidJersey'],
      [3, 'invalidGradYear'],
    ],
  });
});

test.each([
  ['a jersey or a grade', 'John Smith\t11\nBo Li\t9'],
  ['a jersey or a list marker', '12. John Smith\n7. Bo Li'],
  ['a jersey or a weight', '7\tJohn Smith\t185\n\tBo Li\t160'],
  ['a jersey or a row counter', '#,Name\n1,Al Ray\n2,Bo Li\n3,Cy Fox\n4,Di Wu\n5,Ed Orr'],
])('reports a number that may be %s', (_, text) => {
  const { players, errors } = parseRosterText(text, OPTIONS);

  expect(new Set(players.map((player) => player.jerseyNumber))).toEqual(new Set([null]));
  expect(errors.map((error) => error.errorCode)).toEqual(players.map(() => 'ambiguousNumber'));
});

test.each([
  ['Name,#\n,7', 2, 'missingName'],
  ['Name,#\n=A1,7', 2, 'invalidName'],
  ['Christopher Vandenberg-Alvarado', 1, 'nameTooLong'],
  ['Ana MÃ¼ller', 1, 'garbledName'],
  ['Ana M\ufffdller', 1, 'garbledName'],
  ['Ana M?ller', 1, 'garbledName'],
  ['Con Oâ€™Neil', 1, 'garbledName'],
  ['John\tSmith', 1, 'ambiguousName'],
  ['John,Smith', 1, 'ambiguousName'],
  ['John Smith, Bo Li', 1, 'ambiguousName'],
  ['Name\t#\nJohn Smith, QB\t7', 2, 'ambiguousName'],
  ['Al, Bo, Cy', 1, 'ambiguousName'],
  ['John Smith - Quarterback', 1, 'ambiguousName'],
  ['Eagles Football Roster 2026', 1, 'notAPlayer'],
  ['Name,#\nSmith, John,7', 2, 'extraCells'],
  ['Kid,Jersey\nJohn Smith,7', 1, 'missingNameColumn'],
  ['Last,#\nSmith,7', 1, 'missingNameColumn'],
  ['Name,#,Name,#\nJohn Smith,7,Bo Li,8', 1, 'duplicateColumn'],
  ['Name,#\n"John Smith,7\nBo Li,8', 2, 'unbalancedQuote'],
  ['B\0o\0', null, 'notUtf8'],
  ['Name,#\n', null, 'noPlayers'],
  ['', null, 'noPlayers'],
])('reports %j at row %s as %s', (text, rowNumber, errorCode) => {
  expect(parseText(text)).toEqual({ players: [], errors: [[rowNumber, errorCode]] });
});

test.each(['Players', 'Quarterbacks', 'OFFENSIVE LINE', 'Wide Receivers', 'Fall 2026'])(
  'reports the subheading %s',
  (subheading) => {
    expect(parseText(`Name,#,Grade\nJohn Smith,7,11\n${subheading},,\nAna Müller,23,12`)).toEqual({
      players: [JOHN, ANA],
      errors: [[3, 'notAPlayer']],
    });
  },
);

test('a "Players" subheading does not replace the header', () => {
  const text = 'Pos,Name,#,Grade\nQB,John Smith,7,11\nPlayers,,,\nK,Ana Müller,23,12';

  expect(parseText(text).players).toEqual([JOHN, ANA]);
});

test('reports the rows above a header that was sorted into the middle', () => {
  const { errors } = parseText(`${'Bo Li,8\n'.repeat(6)}Name,#\nZed Orr,7`);

  expect(errors).toEqual([1, 2, 3, 4, 5, 6].map((rowNumber) => [rowNumber, 'aboveHeader']));
});

test('accepts maxImportRowCount rows and refuses one more', () => {
  const text = 'Bo Li\n'.repeat(LIMITS.maxImportRowCount);

  expect(parseText(text).players).toHaveLength(LIMITS.maxImportRowCount);
  expect(parseText(`${text}Bo Li`)).toEqual({ players: [], errors: [[null, 'tooManyRows']] });
});

test('refuses a row with more than 500 values', () => {
  expect(parseText('a,'.repeat(501)).errors).toEqual([[null, 'tooManyColumns']]);
});

test('refuses text and bytes over maxImportFileBytes', () => {
  const text = 'a'.repeat(LIMITS.maxImportFileBytes + 1);

  expect(parseText(text).errors).toEqual([[null, 'fileTooLarge']]);
  expect(decodeRosterBytes(Buffer.from(text))).toEqual({ errorCode: 'fileTooLarge' });
});

test('any text gives players or errors, and only names that the server accepts', () => {
  const unit = fc.constantFrom(...'aÉß ,,\t\n\n"#.-(7', 'Name', 'Jr.', 'Bo Li', '2028', 'QB');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40 }), (text) => {
      const { players, errors } = parseText(text);
      expect(players.length + errors.length).toBeGreaterThan(0);
      for (const [name] of players) expect(v.parse(displayNameSchema, name)).toBe(name);
    }),
    { seed: 99, numRuns: 3000 },
  );
});

test('parseRosterRows reads numbers and empty cells, and reports a date', () => {
  const rows = [
    [null, 'Name', 'Jersey', 'Grade', 'Paid'],
    [null, 'John Smith', 7, 11, true],
    [null, 'Bo Li', 0, new Date('2028-05-01'), null],
  ];

  expect(summarizeRoster(parseRosterRows(rows, OPTIONS))).toEqual({
    players: [JOHN, ['Bo Li', '0', null]],
    errors: [[3, 'invalidGradYear']],
  });
});

test.each([
  ['utf8', '\ufeffMüller', { text: 'Müller' }],
  ['latin1', 'Müller', { errorCode: 'notUtf8' }],
  ['utf16le', '\ufeffMüller', { errorCode: 'notUtf8' }],
])('decodeRosterBytes on %s', (encoding, text, expected) => {
  expect(decodeRosterBytes(Buffer.from(text, encoding))).toEqual(expected);
});

test.each([
  ['a header', [['Name'], ['Bo Li']]],
  ['more rows', [['Al Ray'], ['Bo Li'], ['Cy Fox']]],
])('findRosterSheet skips a cover sheet for one with %s', (_, data) => {
  const coverSheet = { data: [['Exported on Monday'], ['Confidential']] };

  expect(findRosterSheet([coverSheet, { data }])).toEqual({ data });
});
