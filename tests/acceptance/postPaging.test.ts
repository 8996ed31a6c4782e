import { fireEvent, screen } from '@testing-library/react-native';
import { getDocs, onSnapshot } from 'firebase/firestore';
import { View } from 'react-native';

import { addLedgerAwards, createStreakAwards } from '../support/statsFixtures';
import { addMember, createTestTeam } from '../support/teamFixtures';
import { openTab } from './support/gestures';
import { backend, launchApp } from './support/phone';
import { writePosts } from '../support/postFixtures';

jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  return { ...firestore, onSnapshot: jest.fn(firestore.onSnapshot) };
});

const POST_COUNT = 60;
const ROW_HEIGHT = 110;
const VIEWPORT = { width: 390, height: 800 };

beforeEach(async () => {
  // Without sizes, FlashList treats every row as visible and loads all pages. Its rows have `index`.
  View.prototype.measureLayout.mockImplementation(function measureLayout(_ancestor, onSuccess) {
    onSuccess(0, 0, VIEWPORT.width, 'index' in this.props ? ROW_HEIGHT : VIEWPORT.height);
  });
  onSnapshot.mockClear();

  const team = await createTestTeam(backend);
  const player = await addMember(backend, team, 'player');
  await addLedgerAwards(backend, team, player, createStreakAwards(25));
  const now = Date.now();
  const posts = Array.from({ length: POST_COUNT }, (_, index) => ({
    note: `Post ${index + 1}`,
    createdAt: now - index,
    reactionCount: 1,
  }));
  await writePosts(backend, team, player, posts);
  await launchApp({ account: player });
});

function scrollToRow(listTestId, rowIndex) {
  fireEvent.scroll(screen.getByTestId(listTestId), {
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
      contentSize: { ...VIEWPORT, height: POST_COUNT * ROW_HEIGHT },
      layoutMeasurement: VIEWPORT,
    },
  });
}

/** Lists the path of each document that a listener on `target` reads. An empty result costs one. */
async function listReadPaths(target) {
  if (target.type === 'document') return [target.path];
  const { docs } = await getDocs(target);
  return docs.length > 0 ? docs.map(({ ref }) => ref.path) : ['empty result'];
}

test('a cold start to the Feed reads at most 50 documents, and no stats', async () => {
  await screen.findByText('Post 7');
  await screen.findAllByRole('button', { name: 'Clap, 1 clap', disabled: false });

  const pathLists = await Promise.all(
    onSnapshot.mock.calls.map(([target]) => listReadPaths(target)),
  );
  const readPaths = pathLists.flat();
  // The transaction that saves `lastTeamId` reads one more.
  expect(readPaths.length + 1).toBeLessThanOrEqual(50);
  expect(readPaths).not.toContainEqual(expect.stringContaining('playerSeasonStats'));
});

test.each([
  ['Feed', 'feed'],
  ['Me', 'profile'],
])('%s loads older posts as it scrolls', async (routeName, listTestId) => {
  await openTab(routeName);
  await screen.findByText('Post 1');

  for (let postNumber = 5; postNumber <= POST_COUNT; postNumber += 5) {
    scrollToRow(listTestId, postNumber - 5);
    expect(await screen.findByText(`Post ${postNumber}`)).toBeOnTheScreen();
  }
});
