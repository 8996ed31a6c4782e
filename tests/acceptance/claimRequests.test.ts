import { screen, waitFor } from '@testing-library/react-native';
import { collection, doc, getDoc, getDocs } from 'firebase/firestore';

import { JoinTeamScreen } from '../../app/src/screens/onboarding/JoinTeamScreen';
import { handleResolveClaimRequests } from '../../functions/src/members/resolveClaimRequests';
import { giveAwards } from '../support/awardFixtures';
import {
  addClaimRequest,
  addMember,
  addUnclaimedPlayers,
  createTestTeam,
  listClaimRequests,
  readTeam,
} from '../support/teamFixtures';
import { fillField, tapControl } from './support/gestures';
import { launchIntoTab } from './support/navigation';
import { backend, launchApp, quitApp } from './support/phone';

const resolveClaimRequests = backend.bindCallable(
  'resolveClaimRequests',
  handleResolveClaimRequests,
);

let team;
let players;

beforeEach(async () => {
  team = await createTestTeam(backend);
  players = await addUnclaimedPlayers(backend, team, 2);
});

function submitDecision({ userId }, action) {
  const decisions = [{ action, userId, membershipId: players[0].membershipId }];
  return resolveClaimRequests(team.head, { teamId: team.teamId, decisions });
}

async function readMembershipId({ userId }) {
  return (await readTeam(backend, team)).membershipIdByUserId[userId];
}

describe('the requester', () => {
  async function submitClaim() {
    const account = await backend.createAccount();
    const services = await launchApp({ account });
    await tapControl(/Join with a code/);
    await fillField('Team code', team.playerCode);
    await fillField('Your name', 'Jordan Lee');
    await tapControl('My coach already added me', 'checkbox');
    await tapControl('Join team');
    await screen.findByText('Withdraw request');
    return { account, db: services.firebase.db };
  }

  test('a claimed player keeps their points', async () => {
    await giveAwards(backend, team, [players[0]]);
    const { account } = await submitClaim();
    await submitDecision(account, 'link');
    await screen.findByText('How It Works');

    await launchIntoTab(account, 'Me');
    expect(await screen.findByLabelText('Performance 9')).toBeOnTheScreen();
  });

  test('an unconfirmed claim reads nothing of the team', async () => {
    const { db } = await submitClaim();
    const teamPath = `teams/${team.teamId}`;
    const results = await Promise.allSettled([
      getDoc(doc(db, teamPath)),
      ...['memberships', 'claimRequests', 'seasons'].map((name) =>
        getDocs(collection(db, teamPath, name)),
      ),
      ...['awards', 'feedPosts', 'playerSeasonStats'].map((name) =>
        getDocs(collection(db, teamPath, 'seasons', team.seasonId, name)),
      ),
    ]);

    expect(results.map(({ reason }) => reason?.code)).toEqual(Array(7).fill('permission-denied'));
    expect(screen.queryByText(/Eagles|Player 00/, { includeHiddenElements: true })).toBeNull();
  });

  test('after a restart, Role Choice leads to the request, which can be withdrawn', async () => {
    await launchApp({ account: (await submitClaim()).account });
    await tapControl(/Waiting for your coach/);
    await tapControl('Withdraw request');
    await tapControl('Withdraw');

    await screen.findByText('Find your team');
    expect(await listClaimRequests(backend, team)).toEqual([]);
  });

  test('an acceptance opens the team from another screen', async () => {
    const account = await addClaimRequest(backend, team);
    await launchApp({ account });
    await tapControl(/Create a team \(coach\)/);
    await fillField('Team name', 'Unsaved');
    await submitDecision(account, 'admit');

    await tapControl(/^Skip/);
    expect(await screen.findByText('Eagles Football')).toBeVisible();
  });

  test('an acceptance while the app is closed shows the tutorial at the next start', async () => {
    const { account } = await submitClaim();
    await quitApp();
    await submitDecision(account, 'link');
    await launchApp();

    expect(await screen.findByText('How It Works')).toBeVisible();
  });

  test('a declined request says so, and leads back to Join Team', async () => {
    await submitDecision((await submitClaim()).account, 'decline');

    expect(await screen.findByText('Request declined')).toBeVisible();
    await tapControl('Try again');
    expect(await screen.findByLabelText('Team code')).toBeVisible();
  });

  test('Join Team follows a new code parameter and keeps the typed name', async () => {
    await launchApp({ account: await backend.createAccount() });
    await tapControl(/Join with a code/);
    await fillField('Team code', 'AAAAAA');
    await fillField('Your name', 'Jordan Lee');
    screen.UNSAFE_getByType(JoinTeamScreen).props.navigation.setParams({ code: 'K7M2QX' });

    expect(await screen.findByDisplayValue('K7M2QX')).toBeVisible();
    expect(screen.getByDisplayValue('Jordan Lee')).toBeVisible();
  });
});

describe('the coach', () => {
  async function openRequests(...displayNames) {
    const accounts = [];
    for (const displayName of displayNames) {
      accounts.push(await addClaimRequest(backend, team, { displayName }));
    }
    await launchIntoTab(team.head, 'Roster');
    await tapControl(/waiting to join/);
    return accounts;
  }

  test('confirms a suggested match on a full team, which admits no one new', async () => {
    const player = (await addUnclaimedPlayers(backend, team, 148)).at(-1);
    const [account] = await openRequests(player.displayName);
    await screen.findByText(/^The team is full/);
    expect(screen.queryByText('Admit as new')).toBeNull();
    await tapControl(`Confirm match: ${player.displayName}`);

    await screen.findByText('No one is waiting');
    expect(await readMembershipId(account)).toBe(player.membershipId);
  });

  test('confirms all suggestions, which leaves an unmatched request pending', async () => {
    const accounts = await openRequests('Player 002', 'Player 001', 'Jordan Lee');
    await tapControl('Confirm all 2 matches');
    await tapControl('Confirm all');

    await screen.findByText('2 matches confirmed');
    expect(await Promise.all(accounts.map(readMembershipId))).toEqual([
      players[1].membershipId,
      players[0].membershipId,
      undefined,
    ]);
    expect(await listClaimRequests(backend, team)).toMatchObject([{ status: 'pending' }]);
  });

  test('picks another player than the suggested one', async () => {
    const [account] = await openRequests('Player 001');
    await tapControl('Pick player: Player 001');
    await tapControl(/Player 002/, 'radio');
    await tapControl('Confirm player');

    await screen.findByText('Match confirmed');
    expect(await readMembershipId(account)).toBe(players[1].membershipId);
  });

  test('admits a requester as a new player', async () => {
    const [account] = await openRequests('Jordan Lee');
    await tapControl('Admit as new: Jordan Lee');
    await tapControl('Admit player');

    await screen.findByText('Admitted Jordan Lee');
    const { membersById } = await readTeam(backend, team);
    expect(membersById[await readMembershipId(account)].displayName).toBe('Jordan Lee');
  });

  test('declines a request', async () => {
    const [account] = await openRequests('Jordan Lee');
    await tapControl('Decline: Jordan Lee');
    await tapControl('Decline request');

    await screen.findByText('Declined Jordan Lee');
    expect(await listClaimRequests(backend, team)).toMatchObject([{ status: 'declined' }]);
    expect(await readMembershipId(account)).toBeUndefined();
  });

  test('sees a request’s dialog close when another coach resolves it', async () => {
    const [account] = await openRequests('Jordan Lee', 'Sam Okafor');
    await tapControl('Decline: Jordan Lee');
    await screen.findByText('Decline Jordan Lee?');
    await submitDecision(account, 'admit');

    await waitFor(() => expect(screen.queryAllByText('Decline Jordan Lee?').length).toBe(0));
  });
});

test('a teacher’s Roster shows no requests', async () => {
  await addClaimRequest(backend, team);
  await launchIntoTab(await addMember(backend, team, 'teacher'), 'Roster');

  await screen.findByText('Player 001');
  expect(screen.queryByText(/waiting to join/)).toBeNull();
});
