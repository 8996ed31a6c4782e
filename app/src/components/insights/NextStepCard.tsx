import type { ReactElement } from 'react';
import type { RatedPlayer } from '@varsity99/core';

export function NextStepCard(_props: { player: RatedPlayer }): ReactElement | null {
  return null;
}
