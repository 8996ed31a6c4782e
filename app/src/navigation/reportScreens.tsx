import { isCoachRole, type Role } from '@varsity99/core';
import type { ReactElement } from 'react';

import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { getText } from '../translations';
import { RootStack } from './routes';

export function renderReportScreens(role: Role | null): ReactElement | null {
  if (role === null || !isCoachRole(role)) return null;
  return (
    <RootStack.Group>
      <RootStack.Screen
        name="Reports"
        component={ReportsScreen}
        options={{ title: getText('reports.title') }}
      />
    </RootStack.Group>
  );
}
