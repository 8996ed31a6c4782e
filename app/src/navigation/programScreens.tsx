import { isHeadCoachRole, type Role } from '@varsity99/core';
import type { ReactElement } from 'react';

import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TeamSettingsScreen } from '../screens/teamSettings/TeamSettingsScreen';
import { getText } from '../translations';
import { RootStack } from './routes';

export function renderProgramScreens(role: Role | null): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: getText('common.settings') }}
      />
      {role && isHeadCoachRole(role) && (
        <RootStack.Screen
          name="TeamSettings"
          component={TeamSettingsScreen}
          options={{ title: getText('teamSettings.title') }}
        />
      )}
    </RootStack.Group>
  );
}
