import {
  filterPlayersByIds,
  searchPlayers,
  sortByOvr,
  type PlayerGroup,
  type RatedPlayer,
} from '@varsity99/core';
import { useState } from 'react';

import { useGroups } from '../awards/useGroups';

type SortKey = 'name' | 'ovr';

export interface RosterFilter {
  visiblePlayers: RatedPlayer[];
  searchText: string;
  groups: PlayerGroup[];
  group: PlayerGroup | undefined;
  sortKey: SortKey;
  setSearchText: (searchText: string) => void;
  setGroupId: (groupId: string | null) => void;
  setSortKey: (sortKey: SortKey) => void;
}

/** While `isOrderFrozen`, a change of OVR moves no row, so a tap cannot hit the wrong player. */
export function useRosterFilter(players: RatedPlayer[], isOrderFrozen: boolean): RosterFilter {
  const groups = useGroups().data ?? [];
  const [searchText, setSearchText] = useState('');
  const [groupId, setGroupId] = useState<string | null>(null);
  const [sortKey, setSortKey] = useState<SortKey>('name');
  const [snapshot, setSnapshot] = useState<RatedPlayer[] | null>(null);
  if (isOrderFrozen !== (snapshot !== null)) setSnapshot(isOrderFrozen ? players : null);

  const group = groups.find(({ id }) => id === groupId);
  const groupPlayers = group ? filterPlayersByIds(players, group.membershipIds) : players;
  const matches = searchPlayers(groupPlayers, searchText);

  return {
    visiblePlayers: sortKey === 'ovr' ? sortByOvr(matches, snapshot ?? players) : matches,
    searchText,
    groups,
    group,
    sortKey,
    setSearchText,
    setGroupId,
    setSortKey,
  };
}
