import type { ReactElement } from 'react';

import { AwardPointsScreen } from '../screens/awards/AwardPointsScreen';
import { TeamCodesScreen } from '../screens/team/TeamCodesScreen';
import { getText } from '../translations';
import { RootStack } from './routes';

export function renderStaffScreens(): ReactElement {
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="AwardPoints"
        component={AwardPointsScreen}
        options={{ title: getText('award.title') }}
      />
      <RootStack.Screen
        name="TeamCodes"
        component={TeamCodesScreen}
        options={{ title: getText('codes.title') }}
      />
    </RootStack.Group>
  );
}
