import { LIMITS } from '@varsity99/core';

import type { IconName } from '../../components/base/AppIcon';

/** Each id names a settings document and its section of the translations. */
export type SettingsListId = 'presets' | 'groups';

export const SETTINGS_LISTS: Record<SettingsListId, { maxCount: number; icon: IconName }> = {
  presets: { maxCount: LIMITS.maxPresetCount, icon: 'lightning-bolt' },
  groups: { maxCount: LIMITS.maxGroupCount, icon: 'account-multiple' },
};
