import type { LogoSettings } from '@varsity99/core';

import { saveBranding, type Branding } from '../../data/teams';
import { useServices } from '../storesContext';
import { useCurrentTeam } from './currentTeam';

export type { Branding };

export function useSaveBranding(): (
  branding: Branding,
  logo: LogoSettings | null,
) => Promise<void> {
  const { db } = useServices().firebase;
  const { team } = useCurrentTeam();
  return (branding, logo) => saveBranding(db, team.id, branding, logo);
}
