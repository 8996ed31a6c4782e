import type { RatedPlayer } from '../teams/members';
import { compareByName } from '../text';

/**
 * Orders `players` by descending OVR, then by name. A player's OVR is read from `snapshot` if it
 * has one, so that the order can stay fixed while ratings change.
 */
export function sortByOvr(
  players: readonly RatedPlayer[],
  snapshot: readonly RatedPlayer[],
): RatedPlayer[] {
  const ovrById = new Map(snapshot.map(({ membershipId, stats }) => [membershipId, stats.ovr]));
  function getOvr({ membershipId, stats }: RatedPlayer): number {
    return ovrById.get(membershipId) ?? stats.ovr;
  }
  return [...players].sort(
    (left, right) => getOvr(right) - getOvr(left) || compareByName(left, right),
  );
}
