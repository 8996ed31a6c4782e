import type { PlayerDetails } from '../records/team';
import { normalizeName } from '../text';
import { listNameWords } from './nameCells';

interface Candidate<T extends PlayerDetails = PlayerDetails> {
  player: T;
  firstName: string;
  lastName: string;
  /** The words in alphabetical order, and in their own order without spaces. */
  sortedName: string;
  compactName: string;
}

export interface LikelyDuplicate {
  /** `player` is on the roster, or in an earlier row of the file. */
  source: 'roster' | 'file';
  player: PlayerDetails;
}

/** The steps are wide enough that an equal spelling and jersey, 1 each, only break ties. */
const MATCH_SCORES = { none: 0, sameInitialAndYear: 10, similarName: 20, sameName: 30 };

function createCandidate<T extends PlayerDetails>(player: T): Candidate<T> {
  const words = listNameWords(normalizeName(player.displayName));
  return {
    player,
    firstName: words[0] ?? '',
    lastName: words.at(-1) ?? '',
    sortedName: [...words].sort().join(' '),
    compactName: words.join(''),
  };
}

function hasSameJersey({ player: left }: Candidate, { player: right }: Candidate): boolean {
  return left.jerseyNumber !== null && left.jerseyNumber === right.jerseyNumber;
}

function hasSameName(left: Candidate, right: Candidate): boolean {
  return left.sortedName === right.sortedName || left.compactName === right.compactName;
}

function scoreNames(left: Candidate, right: Candidate): number {
  if (hasSameName(left, right)) return MATCH_SCORES.sameName;
  const hasSameLastName = left.lastName === right.lastName;
  const hasSimilarFirstName =
    left.firstName.startsWith(right.firstName) || right.firstName.startsWith(left.firstName);
  const agreementCount =
    Number(hasSameLastName) + Number(hasSimilarFirstName) + Number(hasSameJersey(left, right));
  if (agreementCount >= 2) return MATCH_SCORES.similarName;
  const hasSameYear =
    left.player.gradYear !== null && left.player.gradYear === right.player.gradYear;
  return hasSameLastName && hasSameYear && left.firstName[0] === right.firstName[0]
    ? MATCH_SCORES.sameInitialAndYear
    : MATCH_SCORES.none;
}

/** Lists the candidates that share the highest score, if it is at least `minScore`. */
function listBestMatches<T extends Candidate>(
  target: Candidate,
  candidates: readonly T[],
  minScore: number,
): T[] {
  const scores = candidates.map(
    (candidate) =>
      scoreNames(target, candidate) +
      Number(hasSameJersey(target, candidate)) +
      Number(target.player.displayName === candidate.player.displayName),
  );
  const bestScore = Math.max(minScore, ...scores);
  return candidates.filter((_, index) => scores[index] === bestScore);
}

/** Two candidates with a `similarName` score or better share one of these keys. */
function listMatchKeys({ sortedName, compactName, lastName, player }: Candidate): string[] {
  return [sortedName, compactName, lastName, player.jerseyNumber].filter((key) => key !== null);
}

/** Returns, at the index of each imported player, the player that it probably repeats, or null. */
export function findLikelyDuplicates(
  importedPlayers: readonly PlayerDetails[],
  rosterPlayers: readonly PlayerDetails[],
): (LikelyDuplicate | null)[] {
  const candidates = [...rosterPlayers, ...importedPlayers].map((player, index) => ({
    ...createCandidate(player),
    index,
  }));
  const candidatesByKey = new Map<string, typeof candidates>();
  for (const candidate of candidates) {
    for (const key of listMatchKeys(candidate)) {
      const group = candidatesByKey.get(key);
      if (group) group.push(candidate);
      else candidatesByKey.set(key, [candidate]);
    }
  }

  return candidates.slice(rosterPlayers.length).map((target) => {
    const earlierCandidates = listMatchKeys(target)
      .flatMap((key) => candidatesByKey.get(key) ?? [])
      .filter(({ index }) => index < target.index)
      .sort((left, right) => left.index - right.index);
    const [match] = listBestMatches(target, earlierCandidates, MATCH_SCORES.similarName);
    if (!match) return null;
    return { source: match.index < rosterPlayers.length ? 'roster' : 'file', player: match.player };
  });
}

/** A jersey can change, so another jersey rules out a match only if the names differ too. */
function hasConflictingDetails(left: Candidate, right: Candidate): boolean {
  function hasConflict(field: 'jerseyNumber' | 'gradYear'): boolean {
    const [leftValue, rightValue] = [left.player[field], right.player[field]];
    return leftValue !== null && rightValue !== null && leftValue !== rightValue;
  }
  return hasConflict('gradYear') || (hasConflict('jerseyNumber') && !hasSameName(left, right));
}

function findUniqueMatch<T extends Candidate>(
  target: Candidate,
  candidates: readonly T[],
): T | undefined {
  // Ranking comes first, so that a conflict never promotes the second-best match, often a sibling.
  const matches = listBestMatches(target, candidates, MATCH_SCORES.sameInitialAndYear).filter(
    (candidate) => !hasConflictingDetails(target, candidate),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/**
 * Returns, at the index of each claim request, the unclaimed player that it probably is, or null.
 * The two must be each other's only best match, so that all suggestions can be confirmed at once.
 */
export function suggestClaimMatches<T extends PlayerDetails>(
  requests: readonly PlayerDetails[],
  unclaimedPlayers: readonly T[],
): (T | null)[] {
  const requestCandidates = requests.map(createCandidate);
  const playerCandidates = unclaimedPlayers.map(createCandidate);
  return requestCandidates.map((request) => {
    const match = findUniqueMatch(request, playerCandidates);
    return match && findUniqueMatch(match, requestCandidates) === request ? match.player : null;
  });
}
