import type { ReactElement } from 'react';

export function OverlookedSuggestions(_props: {
  selectedIds: readonly string[];
  onAdd: (membershipId: string) => void;
}): ReactElement | null {
  return null;
}
