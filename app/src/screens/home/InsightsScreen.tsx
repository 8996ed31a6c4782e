import type { ReactElement } from 'react';

export function InsightsScreen(): ReactElement | null {
  return null;
}
