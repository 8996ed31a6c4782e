import { findLikelyDuplicates, suggestClaimMatches } from './nameMatching';

function createPlayer(displayName, jerseyNumber = null) {
  return { displayName, jerseyNumber, gradYear: null };
}

describe('findLikelyDuplicates', () => {
  test.each([
    ['lukas muller', 'Lukas Müller'],
    ['Connor O Neil', 'Connor O’Neil'],
    ['Smith John', 'John Smith'],
    ['John A. Smith', 'John Smith, Jr.'],
    ['Chris Lee', 'Christopher Lee'],
  ])('matches %s to %s on the roster', (importedName, rosterName) => {
    const player = createPlayer(rosterName);

    expect(findLikelyDuplicates([createPlayer(importedName)], [player])).toEqual([
      { source: 'roster', player },
    ]);
  });

  test('flags only the later of two rows', () => {
    const players = [createPlayer('Bo Li', '1'), createPlayer('Bo Li', '2')];

    expect(findLikelyDuplicates(players, [])).toEqual([
      null,
      { source: 'file', player: players[0] },
    ]);
  });

  test('does not flag siblings, or players who share only a jersey', () => {
    const players = [createPlayer('Jalen Brooks', '0'), createPlayer('Jaden Brooks', '00')];

    expect(findLikelyDuplicates(players, [createPlayer('Bo Li', '0')])).toEqual([null, null]);
  });
});

describe('suggestClaimMatches', () => {
  const jalen = createPlayer('Jalen Brooks', '4');
  const jaden = createPlayer('Jaden Brooks', '5');
  const michael = createPlayer('Michael Ortega', '65');
  const players = [jalen, jaden, michael];

  test.each([
    ['jaden brooks', null, jaden],
    ['Mike Ortega', null, michael],
    ['Michael Ortaga', '65', michael],
    ['J. Brooks', '4', jalen],
    ['J. Brooks', null, null],
    ['Bo Li', '65', null],
  ])('for %s with jersey %s suggests %j', (displayName, jerseyNumber, expected) => {
    expect(suggestClaimMatches([createPlayer(displayName, jerseyNumber)], players)).toEqual([
      expected,
    ]);
  });

  test('suggests a player for the closest request only', () => {
    const requests = [createPlayer('Mike Ortega'), createPlayer('Michael Ortega')];

    expect(suggestClaimMatches(requests, players)).toEqual([null, michael]);
  });

  test('suggests nothing when two requests claim a player equally', () => {
    expect(suggestClaimMatches([{ ...michael }, { ...michael }], players)).toEqual([null, null]);
  });
});
