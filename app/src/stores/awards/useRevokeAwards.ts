import { revokeOwnAwards } from '../../data/awards';
import { useServices } from '../storesContext';
import { useCurrentTeam } from '../team/currentTeam';
import { useCallable } from '../useCallable';

/** A giver revokes their own awards directly. The head coach revokes others' through the server. */
export function useRevokeAwards(): (
  giverMembershipId: string,
  awardIds: string[],
) => Promise<void> {
  const { db } = useServices().firebase;
  const { seasonKey, viewer } = useCurrentTeam();
  const revokeAwards = useCallable('revokeAwards');
  return (giverMembershipId, awardIds) =>
    giverMembershipId === viewer.membershipId
      ? revokeOwnAwards(db, seasonKey, awardIds)
      : revokeAwards({ ...seasonKey, awardIds });
}
