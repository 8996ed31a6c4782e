import type { ReactElement } from 'react';

export function ClosedSeasonBanner(): ReactElement | null {
  return null;
}
