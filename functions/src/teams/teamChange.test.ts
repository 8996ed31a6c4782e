import { commitTeamChange } from './teamChange';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { createTestTeam } from '../../../tests/support/teamFixtures';

const backend = createBackend();

test('a change to a team that is deleted before the commit is refused as not found', async () => {
  const { teamId, seasonId } = await createTestTeam(backend);
  const change = commitTeamChange(backend.db, teamId, async ({ db, batch }) => {
    batch.update(db.doc(`teams/${teamId}/seasons/${seasonId}`), { name: 'Spring' });
    await db.recursiveDelete(db.doc(`teams/${teamId}`));
  });

  await expectRefusal(change, 'teamNotFound');
});
