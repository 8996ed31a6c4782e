import type { Category } from './award';

export interface LogoSettings {
  /** A PNG or JPEG data URL. */
  logoUrl: string | null;
}

export interface Preset {
  id: string;
  name: string;
  category: Category;
  points: number;
  isPublic: boolean;
}

export interface PresetSettings {
  presets: Preset[];
}

export interface PlayerGroup {
  id: string;
  name: string;
  membershipIds: string[];
}

export interface GroupSettings {
  groups: PlayerGroup[];
}
