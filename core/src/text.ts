/** Control characters, zero-width spaces and text-direction overrides. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/gu;

export function cleanSingleLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\s/g, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** Latin letters that Unicode normalization does not reduce to ASCII. */
const ASCII_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
};

/** Reduces a name to a form that ignores case, accents, punctuation and extra spaces. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['‘’ʻʼ`´.,]/g, '')
    .replace(/[^ -~]/g, (letter) => ASCII_BY_LETTER[letter] ?? letter)
    .replace(/[\s\-‐‑–]+/g, ' ')
    .trim();
}

function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export interface NamedMember {
  membershipId: string;
  displayName: string;
}

const nameCollator = new Intl.Collator('en', { sensitivity: 'base' });

/** Orders by display name, ignoring case and accents, then by membership id. */
export function compareByName(left: NamedMember, right: NamedMember): number {
  return (
    nameCollator.compare(left.displayName, right.displayName) ||
    compareText(left.membershipId, right.membershipId)
  );
}
