import type { CodeType } from '../records/team';

/** Uppercase letters and digits without 0, O, 1 and I. */
export const JOIN_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const JOIN_CODE_LENGTH = 6;
export const JOIN_CODE_LIFETIME_DAYS: Record<CodeType, number> = { player: 365, staff: 30 };

export function normalizeJoinCode(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

export function isWellFormedJoinCode(code: string): boolean {
  return (
    code.length === JOIN_CODE_LENGTH &&
    [...code].every((character) => JOIN_CODE_ALPHABET.includes(character))
  );
}
