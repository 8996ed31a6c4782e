import type { ReactElement } from 'react';

export function ExternalNavigation(): ReactElement | null {
  return null;
}
