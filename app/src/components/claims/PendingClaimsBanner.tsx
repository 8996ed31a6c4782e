import type { ReactElement } from 'react';

export function PendingClaimsBanner(): ReactElement | null {
  return null;
}
