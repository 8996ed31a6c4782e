import { findLikelyDuplicates, suggestClaimMatches } from './nameMatching';

function createPlayer(displayName, jerseyNumber = null, gradYear = null) {
  return { displayName, jerseyNumber, gradYear };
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
  const michael = createPlayer('Michael Ortega', '65', 2028);
  const players = [jalen, jaden, michael];

  test.each([
    ['the same name', createPlayer('jaden brooks'), jaden],
    ['the same name with a new jersey', createPlayer('Michael Ortega', '12'), michael],
    ['a misspelled name with the same jersey', createPlayer('Michael Ortaga', '65'), michael],
    ['an initial with the same jersey', createPlayer('J. Brooks', '4'), jalen],
    ['a nickname with the same year', createPlayer('Mike Ortega', null, 2028), michael],
  ])('suggests a player for %s', (_, request, expected) => {
    expect(suggestClaimMatches([request], players)).toEqual([expected]);
  });

  test.each([
    ['an initial that fits two siblings', createPlayer('J. Brooks')],
    ['the same jersey alone', createPlayer('Bo Li', '65')],
    ['the same surname and initial alone', createPlayer('Marco Ortega')],
    ['a similar name with another jersey', createPlayer('Michaela Ortega', '12')],
    ['the same name in another year', createPlayer('Michael Ortega', null, 2030)],
  ])('suggests nobody for %s', (_, request) => {
    expect(suggestClaimMatches([request], players)).toEqual([null]);
  });

  test('suggests no sibling when the year rules out the same name', () => {
    const siblings = [
      createPlayer('Jalen Brooks', '4', 2027),
      createPlayer('Jaden Brooks', '5', 2028),
    ];

    expect(suggestClaimMatches([createPlayer('Jalen Brooks', null, 2028)], siblings)).toEqual([
      null,
    ]);
  });

  test('tells two players with the same name apart by year', () => {
    const namesakes = [createPlayer('Bo Li', null, 2027), createPlayer('Bo Li', null, 2030)];

    expect(suggestClaimMatches([{ ...namesakes[1] }], namesakes)).toEqual([namesakes[1]]);
  });

  test('suggests a player for the closest request only', () => {
    const requests = [createPlayer('Mike Ortega', '65'), createPlayer('Michael Ortega')];

    expect(suggestClaimMatches(requests, players)).toEqual([null, michael]);
  });

  test('suggests nothing when two requests claim a player equally', () => {
    expect(suggestClaimMatches([{ ...michael }, { ...michael }], players)).toEqual([null, null]);
  });
});
