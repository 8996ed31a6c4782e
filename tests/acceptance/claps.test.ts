import { screen, waitFor } from '@testing-library/react-native';
import { getSeasonPath } from '@varsity99/core';

import { getCollection } from '../../functions/src/common/collections';
import { listPosts } from '../support/awardFixtures';
import { closeSeason } from '../support/seasonFixtures';
import { addLedgerAwards, createStreakAwards } from '../support/statsFixtures';
import { addMember, createTestTeam } from '../support/teamFixtures';
import { tapControl } from './support/gestures';
import { backend, launchApp } from './support/phone';
import { writePosts, writeReaction } from '../support/postFixtures';

let team;
let player;

beforeEach(async () => {
  team = await createTestTeam(backend);
  player = await addMember(backend, team, 'player');
});

function expectStoredCount(reactionCount) {
  return waitFor(async () =>
    expect(await listPosts(backend, team)).toMatchObject([{ reactionCount }]),
  );
}

describe('on an award post', () => {
  let post;

  beforeEach(async () => {
    [post] = await writePosts(backend, team, player, [{}]);
  });

  /** Changes the note after the count is stored. Once the note shows, the app has that count. */
  async function waitForDeliveredCount(reactionCount) {
    await expectStoredCount(reactionCount);
    const note = `Stored count ${reactionCount}`;
    await getCollection(backend.db, getSeasonPath(team, 'feedPosts')).doc(post.id).update({ note });
    await screen.findByText(note);
  }

  test('a clap counts at once, and not again after the trigger runs', async () => {
    await writeReaction(backend, team, team.head, post.id);
    await launchApp({ account: player });
    await tapControl('Clap, 1 clap');
    expect(screen.getByLabelText('Remove your clap, 2 claps')).toBeVisible();

    await waitForDeliveredCount(2);
    expect(screen.getByLabelText('Remove your clap, 2 claps')).toBeVisible();
  });

  test('an earlier clap is removed at once, and not again after the trigger runs', async () => {
    await Promise.all([
      writeReaction(backend, team, team.head, post.id),
      writeReaction(backend, team, player, post.id),
    ]);
    await launchApp({ account: player });
    await tapControl('Remove your clap, 2 claps');
    expect(screen.getByLabelText('Clap, 1 clap')).toBeVisible();

    await waitForDeliveredCount(1);
    expect(screen.getByLabelText('Clap, 1 clap')).toBeVisible();
  });

  test('three quick taps leave one clap, and another member’s adds to it', async () => {
    await launchApp({ account: player });
    await tapControl('Clap, 0 claps');
    await tapControl('Remove your clap, 1 clap');
    await tapControl('Clap, 0 claps');
    await writeReaction(backend, team, team.head, post.id);

    await expectStoredCount(2);
    expect(await screen.findByLabelText('Remove your clap, 2 claps')).toBeVisible();
  });

  test('a refused clap is rolled back with a message', async () => {
    await backend.db.doc(`teams/${team.teamId}`).update({ activeSeasonId: null });
    await launchApp({ account: player });
    await tapControl('Clap, 0 claps');

    expect(await screen.findByText('You don’t have permission to do that.')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Clap, 0 claps')).toBeVisible();
  });

  test('claps are disabled offline', async () => {
    const { connectivity } = await launchApp({ account: player });
    await waitFor(() => expect(screen.getByLabelText('Clap, 0 claps')).toBeEnabled());
    connectivity.setOffline(true);
    await waitFor(() => expect(screen.getByLabelText('Clap, 0 claps')).toBeDisabled());
  });

  test('claps are disabled once the season closes', async () => {
    await launchApp({ account: player });
    await waitFor(() => expect(screen.getByLabelText('Clap, 0 claps')).toBeEnabled());
    await closeSeason(backend, team, Date.now());
    await waitFor(() => expect(screen.getByLabelText('Clap, 0 claps')).toBeDisabled());
  });
});

test('a badge post accepts a clap', async () => {
  await addLedgerAwards(backend, team, player, createStreakAwards(10));
  await launchApp({ account: team.head });
  await tapControl('Clap, 0 claps');
  await expectStoredCount(1);
});
