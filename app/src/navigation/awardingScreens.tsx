import type { ReactElement } from 'react';
import type { Role } from '@varsity99/core';

export function renderAwardingScreens(_role: Role | null): ReactElement | null {
  return null;
}
