interface VisibilityState {
  isPublic: boolean;
  /** The user has set `isPublic` with the switch. */
  isSetByUser: boolean;
  /** The form holds text that the change keeps. */
  hasText: boolean;
}

/**
 * Returns a form's `isPublic` after a change of category or preset, whose own default is
 * `isPublicSuggested`. A private form stays private if the user set it so or it holds text.
 */
export function resolveVisibility(
  { isPublic, isSetByUser, hasText }: VisibilityState,
  isPublicSuggested: boolean,
): boolean {
  const staysPrivate = !isPublic && (isSetByUser || hasText);
  return isPublicSuggested && !staysPrivate;
}
