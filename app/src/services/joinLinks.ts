import { isWellFormedJoinCode, normalizeJoinCode } from '@varsity99/core';

const JOIN_LINK_PREFIX = 'varsity99://join/';
const JOIN_LINK_PATTERN = new RegExp(`^${JOIN_LINK_PREFIX}(\\w+)/?(?:[?#]|$)`, 'i');

export function createJoinLink(code: string): string {
  return JOIN_LINK_PREFIX + code;
}

/** Returns the join code in `url`, or null if `url` is not an invitation link. */
export function parseJoinLink(url: string): string | null {
  const code = normalizeJoinCode(JOIN_LINK_PATTERN.exec(url)?.[1] ?? '');
  return isWellFormedJoinCode(code) ? code : null;
}
