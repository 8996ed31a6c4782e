import { buildHandout } from '@varsity99/core';

import { buildHandoutHtml } from './handoutHtml';
import {
  createMemberEntry,
  createReportAward,
  createReportScope,
  deriveSeasonRecords,
} from '../../../tests/support/reportFixtures';

const PLAYERS = {
  ana: createMemberEntry('Ana Cruz'),
  ben: createMemberEntry('Ben Ito'),
  cam: createMemberEntry('Cam Roy'),
};
const SCOPE = createReportScope(PLAYERS);

function createHandout(scope, awards) {
  return buildHandout(scope, deriveSeasonRecords(scope, awards));
}

function renderDocument(scope, awards = [], logoUrl = null) {
  return buildHandoutHtml(createHandout(scope, awards), logoUrl);
}

function listPageTitles(html) {
  return html
    .split('<section')
    .slice(1)
    .map((page) => page.match(/<h1>(.*)<\/h1>/)[1]);
}

test('has a summary, then one page per player by name', () => {
  const html = renderDocument(SCOPE, [createReportAward('cam')]);
  expect(listPageTitles(html)).toEqual(['Season report', 'Ana Cruz', 'Ben Ito', 'Cam Roy']);
});

test('a report on one player names no teammate', () => {
  const html = renderDocument({ ...SCOPE, membershipId: 'ben' }, [createReportAward('ana')]);
  expect(listPageTitles(html)).toEqual(['Ben Ito']);
  expect(html).not.toContain('Ana Cruz');
});

test('a note that holds HTML stays text', () => {
  const html = renderDocument(SCOPE, [createReportAward('ana', { note: '<img src="x"> &lt;' })]);
  expect(html).toContain('&#60;img src=&#34;x&#34;&#62; &#38;lt;');
  expect(html).not.toContain('<img');
});

test('every name that holds HTML stays text', () => {
  const name = '<marquee>';
  const members = {
    ...PLAYERS,
    ana: createMemberEntry(name),
    coach: createMemberEntry(name, { role: 'head' }),
  };
  const scope = {
    ...createReportScope(members, { name, sport: name }),
    season: { ...SCOPE.season, name },
  };
  const html = renderDocument(scope, [createReportAward('ana', { note: 'Good lift' })]);
  expect(html).toContain('&#60;marquee&#62;');
  expect(html).not.toContain(name);
});

test('private and revoked notes are absent from the builder’s input', () => {
  const handout = createHandout(SCOPE, [
    createReportAward('ana', { note: 'Private grade', isPublic: false }),
    createReportAward('ana', { note: 'Revoked remark', revokedAt: SCOPE.now }),
    createReportAward('ana', { note: 'Public praise' }),
  ]);
  expect(JSON.stringify(handout)).not.toMatch(/Private grade|Revoked remark/);
  expect(buildHandoutHtml(handout, null)).toContain('Public praise');
});

test('the four best notes are distinct, and individual awards come first', () => {
  const { players } = createHandout(SCOPE, [
    createReportAward('ana', { note: 'Team win', points: 10, batchSize: 30 }),
    createReportAward('ana', { note: 'Clean bus', points: 1, batchSize: 30 }),
    createReportAward('ana', { note: 'Morning lift', points: 2 }),
    createReportAward('ana', { note: 'morning lift.', points: 1 }),
    createReportAward('ana', { note: 'Squat\nrecord', points: 8 }),
    createReportAward('ana', { note: 'Food drive', points: 5 }),
    createReportAward('ana', { points: 10 }),
  ]);
  expect(players[0].notes.map((note) => note.text)).toEqual([
    'Squat record',
    'Food drive',
    'Morning lift',
    'Team win',
  ]);
});

test('the leaders of a small team are only its top third', () => {
  const awards = [
    createReportAward('ana'),
    createReportAward('ben', { points: 10 }),
    createReportAward('cam'),
  ];
  expect(createHandout(SCOPE, awards).leaders.map((row) => row.displayName)).toEqual(['Ben Ito']);
});

test('a player with no awards is thanked, and shown no zeros', () => {
  const [, body] = renderDocument({ ...SCOPE, membershipId: 'ben' }).split('<body>');
  expect(body).toContain('Thank you for being part of Eagles Football.');
  expect(body).not.toContain('>0<');
});

test.each([
  ['full', true],
  ['awards', false],
])('on the %s tier, streaks and leaders are shown: %s', (tier, isShown) => {
  const awards = [createReportAward('ana'), createReportAward('ana', { createdAt: SCOPE.now })];
  const html = renderDocument(createReportScope(PLAYERS, { tier }), awards);
  expect(/streak/i.test(html)).toBe(isShown);
  expect(html.includes('Season leaders')).toBe(isShown);
});

test('the logo is embedded once', () => {
  const logoUrl = 'data:image/png;base64,AAAA';
  expect(renderDocument(SCOPE, [], logoUrl).split(logoUrl)).toHaveLength(2);
});

test('a logo URL that is not image data is ignored', () => {
  expect(renderDocument(SCOPE, [], 'data:image/png;base64,A")</style>')).not.toContain('url(');
});
