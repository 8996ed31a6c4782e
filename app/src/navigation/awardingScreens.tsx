import { isHeadCoachRole, type Role } from '@varsity99/core';
import type { ReactElement } from 'react';

import { EditGroupScreen } from '../screens/awards/EditGroupScreen';
import { EditPresetScreen } from '../screens/awards/EditPresetScreen';
import { GroupsScreen } from '../screens/awards/GroupsScreen';
import { PresetsScreen } from '../screens/awards/PresetsScreen';
import { WaysToEarnScreen } from '../screens/awards/WaysToEarnScreen';
import { getText } from '../translations';
import { RootStack } from './routes';

export function renderAwardingScreens(role: Role | null): ReactElement | null {
  if (role === null) return null;
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="WaysToEarn"
        component={WaysToEarnScreen}
        options={{ title: getText('waysToEarn.title') }}
      />
      {isHeadCoachRole(role) && (
        <>
          <RootStack.Screen
            name="Presets"
            component={PresetsScreen}
            options={{ title: getText('presets.title') }}
          />
          <RootStack.Screen
            name="EditPreset"
            component={EditPresetScreen}
            options={({ route }) => ({
              title: getText(route.params.presetId ? 'presets.editTitle' : 'presets.newTitle'),
            })}
          />
          <RootStack.Screen
            name="Groups"
            component={GroupsScreen}
            options={{ title: getText('groups.title') }}
          />
          <RootStack.Screen
            name="EditGroup"
            component={EditGroupScreen}
            options={({ route }) => ({
              title: getText(route.params.groupId ? 'groups.editTitle' : 'groups.newTitle'),
            })}
          />
        </>
      )}
    </RootStack.Group>
  );
}
