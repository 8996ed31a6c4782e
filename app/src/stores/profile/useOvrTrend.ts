import { listDailyOvrs, type DailyOvr } from '@varsity99/core';

import { queryOvrSnapshots } from '../../data/stats';
import { formatIsoDate } from '../../translations/formats';
import { useNow } from '../deviceStore';
import { useLiveQuery, type LiveResult } from '../live/useLiveQuery';
import { useCurrentTeam } from '../team/currentTeam';

/** Only the viewer's own trend is cached: a full roster's would take a third of Android's storage limit. */
export function useOvrTrend(membershipId: string): LiveResult<DailyOvr[]> {
  const { season, seasonKey, viewer } = useCurrentTeam();
  const today = formatIsoDate(useNow());
  const snapshots = useLiveQuery({
    ...queryOvrSnapshots(seasonKey, membershipId),
    isCached: membershipId === viewer.membershipId,
  });
  return {
    ...snapshots,
    data: snapshots.data && listDailyOvrs(snapshots.data, season.endDate ?? today),
  };
}
