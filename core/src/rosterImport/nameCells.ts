import type { RosterErrorCode } from './parsedRoster';
import { LIMITS } from '../limits';

export const NAME_SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv)\.?$/i;

const SURNAME_PARTICLE_PATTERN = /^(da|de|del|di|dos|la|st\.?|van|von)$/i;
/** A lost character, or UTF-8 that an earlier program read as Windows-1252 or Mac Roman. */
const GARBLED_PATTERN = /\ufffd|\p{L}\?|\?\p{L}|[Â-Å][\u00a1-\u00bf‘-›ŒœŠšŸ]|â€|√|‚Ä/u;
const NAME_PATTERN = /^['‘’"“]?\p{L}[\p{L}\p{M}\d .,'‘’`´"“”()‐‑–-]+$/u;
const HEADING_PATTERNS = [
  /:$|^coach |\b(20\d\d|(sub)?totals?)\b/i,
  /\b(roster|varsity|jv|team|season|school|(foot|basket|base|soft|volley)ball|soccer)\b/i,
  /^((player|athlete|student)s?|boys|girls|captains|coaches|managers)$/i,
  /^(seniors|juniors|sophomores|freshmen)$/i,
  /^(offense|defense|(offensive|defensive) \w+|[od]-line|linemen|special teams|specialists)$/i,
  /^((quarter|running |corner)backs|linebackers|(wide )?receivers|tight ends|safeties|kickers)$/i,
  /^(guards|forwards|centers|defenders|(mid|in|out)fielders|goalies|goalkeepers)$/i,
  /^(pitchers|catchers|setters|hitters|sprinters|jumpers|throwers)$/i,
];
/** Initials such as TJ and AJ, and Roman numerals. NG and ST are words without a vowel. */
const ABBREVIATION_PATTERN = /^(?!NG$|ST$)([B-DF-HJ-NP-TV-XZ]{2,3}|[AEO]J|II|III|IV)$/;

/** Lists the words of `name`, without suffixes such as Jr. */
export function listNameWords(name: string): string[] {
  return name.split(' ').filter((word) => word !== '' && !NAME_SUFFIX_PATTERN.test(word));
}

function convertUppercaseWords(name: string): string {
  return name.replace(/[\p{L}\p{M}]+/gu, (word: string, offset: number) => {
    const isSuffix = offset > 0 && /^[JS]R$/.test(word);
    if (word !== word.toUpperCase() || (ABBREVIATION_PATTERN.test(word) && !isSuffix)) return word;
    const titleCaseWord = word.charAt(0) + word.slice(1).toLowerCase();
    return titleCaseWord.replace(/^Mc./, `Mc${word.charAt(2)}`);
  });
}

function splitAtCommas(text: string): string[][] {
  return text
    .split(',')
    .map(listNameWords)
    .filter((words) => words.length > 0);
}

function isUnambiguousSurname(words: readonly string[]): boolean {
  return words.length === 1 || SURNAME_PARTICLE_PATTERN.test(words[0] ?? '');
}

/**
 * "Garcia Lopez, Juan" has the form of "John Smith, Quarterback". It starts with a surname if most
 * of the names with a comma unambiguously do.
 */
export function detectLastNameFirst(nameTexts: readonly string[]): boolean {
  const pairs = nameTexts.map(splitAtCommas).filter((parts) => parts.length === 2);
  return pairs.filter(([words = []]) => isUnambiguousSurname(words)).length > pairs.length / 2;
}

/** Turns "Smith, John Jr." into "John Smith Jr.". Returns null if `text` may not be one name. */
function reorderName(text: string, isLastNameFirst: boolean): string | null {
  if (/ [–-] /.test(text)) return null;
  if (!text.includes(',')) return text;
  const [leadingWords = [], givenWords, ...extraParts] = splitAtCommas(text);
  if (!givenWords) return leadingWords.length > 1 ? text : null;
  if (!isLastNameFirst || extraParts.length > 0) return null;

  const suffixes = text.split(/[ ,]/).filter((word) => NAME_SUFFIX_PATTERN.test(word));
  return [...givenWords, ...leadingWords, ...suffixes].join(' ');
}

export function parseDisplayName(
  text: string,
  isLastNameFirst: boolean,
): { displayName: string } | { errorCode: RosterErrorCode } {
  if (text === '') return { errorCode: 'missingName' };
  if (GARBLED_PATTERN.test(text)) return { errorCode: 'garbledName' };
  if (HEADING_PATTERNS.some((pattern) => pattern.test(text))) return { errorCode: 'notAPlayer' };
  if (!NAME_PATTERN.test(text)) return { errorCode: 'invalidName' };

  const orderedName = reorderName(text.replace(/,$/, ''), isLastNameFirst);
  if (orderedName === null) return { errorCode: 'ambiguousName' };
  const displayName = convertUppercaseWords(orderedName).trim();
  if (displayName.length < LIMITS.minNameLength) return { errorCode: 'invalidName' };
  if (displayName.length > LIMITS.maxDisplayNameLength) return { errorCode: 'nameTooLong' };
  return { displayName };
}
