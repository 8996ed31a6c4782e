import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { isStaffRole } from '@varsity99/core';
import { use, useEffect, useState, type ContextType } from 'react';
import { useStore } from 'zustand';

import { useReminderSchedule } from '../stores/notifications/useReminderSchedule';
import { useSession } from '../stores/session/useSession';
import { useStores } from '../stores/storesContext';
import { useOptionalTeam } from '../stores/team/currentTeam';
import { useShowToast } from '../stores/toastStore';
import { getText } from '../translations';

type OptionalContainer = ContextType<typeof NavigationContainerRefContext>;

/** Returns undefined until the navigation container accepts actions. */
function useReadyContainer(): OptionalContainer {
  const container = use(NavigationContainerRefContext);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => container?.addListener('ready', () => setIsReady(true)), [container]);
  return isReady ? container : undefined;
}

function usePendingJoinCode(container: OptionalContainer): void {
  const isSignedIn = useSession((session) => session.account !== null);
  const code = useSession((session) => session.pendingJoinCode);
  const setPendingJoinCode = useSession((session) => session.setPendingJoinCode);
  const showToast = useShowToast();

  useEffect(() => {
    if (!container || code === null) return;
    if (!isSignedIn) {
      showToast({ message: getText('codes.signInFirst', { code }) });
      return;
    }
    setPendingJoinCode(null);
    // An open Join Team form would ignore a change of its params.
    container.dispatch(StackActions.push('JoinTeam', { code }));
  }, [container, code, isSignedIn, setPendingJoinCode, showToast]);
}

function usePendingTab(container: OptionalContainer): void {
  const { device } = useStores();
  const tab = useStore(device, (state) => state.pendingTab);
  const role = useOptionalTeam()?.viewer.role;

  useEffect(() => {
    if (!container || tab === null) return;
    device.setState({ pendingTab: null });
    if (!role) return;
    const screen = tab === 'Me' && isStaffRole(role) ? 'Feed' : tab;
    container.dispatch(StackActions.popTo('Home', { screen }));
  }, [container, device, role, tab]);
}

/** Connects the navigator to the device: invitation links, reminders and taps on notifications. */
export function ExternalNavigation(): null {
  const container = useReadyContainer();
  usePendingTab(container);
  usePendingJoinCode(container);
  useReminderSchedule();
  return null;
}
