import type { ReactElement } from 'react';
import type { Role } from '@varsity99/core';

export function renderProgramScreens(_role: Role | null): ReactElement | null {
  return null;
}
