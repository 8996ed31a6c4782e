import type { Preset } from '../records/settings';

/** The presets of a new team. */
export const DEFAULT_PRESETS: readonly Omit<Preset, 'id'>[] = [
  { name: 'Morning lift', category: 'performance', points: 2, isPublic: true },
  { name: 'Great practice effort', category: 'performance', points: 3, isPublic: true },
  { name: 'New personal record', category: 'performance', points: 5, isPublic: true },
  { name: 'Prepared for class', category: 'classroom', points: 2, isPublic: false },
  { name: 'Study hall', category: 'classroom', points: 2, isPublic: false },
  { name: 'Strong test or project', category: 'classroom', points: 5, isPublic: false },
  { name: 'Voluntary workout', category: 'program', points: 3, isPublic: true },
  { name: 'Supported another team', category: 'program', points: 3, isPublic: true },
  { name: 'Community service', category: 'program', points: 5, isPublic: true },
  { name: 'Helped a teammate', category: 'citizen', points: 2, isPublic: true },
  { name: 'Led by example', category: 'citizen', points: 4, isPublic: true },
];
