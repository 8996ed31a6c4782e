import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { getSeasonPath, getTeamPath } from '@varsity99/core';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';

import { createBackend } from '../support/backend';

/** An actor's name is also its user id. */
export const COACHES = ['head', 'assistant'];
export const STAFF = [...COACHES, 'teacher'];
export const MEMBERS = [...STAFF, 'player', 'teammate'];
const REMOVED_MEMBERS = ['removedAssistant', 'removedPlayer'];
export const SIGNED_IN_ACTORS = [...MEMBERS, ...REMOVED_MEMBERS, 'otherTeamCoach', 'claimant'];
const ACTORS = [...SIGNED_IN_ACTORS, 'signedOut'];

/** Every actor has an id to send in requests, whether or not the team contains it. */
export const MEMBERSHIP_IDS = Object.fromEntries(ACTORS.map((actor) => [actor, randomUUID()]));

const ROLE_BY_ACTOR = {
  head: 'head',
  assistant: 'assistant',
  teacher: 'teacher',
  player: 'player',
  teammate: 'player',
  removedAssistant: 'assistant',
  removedPlayer: 'player',
};

/** Creates the team fields that the rules read. */
function createTeamFields(activeSeasonId, roleByActor) {
  const membersById = {};
  const membershipIdByUserId = {};
  for (const [actor, role] of Object.entries(roleByActor)) {
    const status = REMOVED_MEMBERS.includes(actor) ? 'removed' : 'active';
    membersById[MEMBERSHIP_IDS[actor]] = { role, status };
    membershipIdByUserId[actor] = MEMBERSHIP_IDS[actor];
  }
  return {
    name: 'Eagles Football',
    sport: 'Football',
    primaryColor: '#0B3D91',
    secondaryColor: '#FFC72C',
    tier: 'full',
    activeSeasonId,
    membersById,
    membershipIdByUserId,
  };
}

function createClient(db) {
  return {
    db,
    getDocument: (path) => getDoc(doc(db, path)),
    listDocuments: (path, ...constraints) => getDocs(query(collection(db, path), ...constraints)),
    setDocument: (path, fields) => setDoc(doc(db, path), fields),
    updateDocument: (path, fields) => updateDoc(doc(db, path), fields),
    deleteDocument: (path) => deleteDoc(doc(db, path)),
  };
}

/**
 * Loads firestore.rules into a unique project, where no trigger fires. Returns a client for each
 * actor, and `team`, which refers to a new team in each test.
 */
export function createRulesFixture() {
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  const { db: adminDb } = createBackend(projectId);
  const clients = {};
  let environment;

  function seedDocument(path, fields) {
    return adminDb.doc(path).set(fields);
  }

  const team = {
    teamId: '',
    seasonId: '',
    path: '',
    getPath: (name, ...ids) => [getTeamPath(team.teamId, name).path, ...ids].join('/'),
    getSeasonPath: (name, ...ids) => [getSeasonPath(team, name).path, ...ids].join('/'),
    updateFields: (fields) => adminDb.doc(team.path).update(fields),

    /** Adds active players without accounts, and returns their membership ids. */
    async addPlayers(playerCount) {
      const membershipIds = Array.from({ length: playerCount }, () => randomUUID());
      const entry = { role: 'player', status: 'active' };
      await team.updateFields(
        Object.fromEntries(membershipIds.map((id) => [`membersById.${id}`, entry])),
      );
      return membershipIds;
    },

    /** Adds a public award post about `player`, and returns its id. */
    async addPost(overrides = {}) {
      const post = {
        id: randomUUID(),
        postType: 'award',
        isPublic: true,
        playerMembershipIds: [MEMBERSHIP_IDS.player],
        createdAt: new Date(),
        ...overrides,
      };
      await seedDocument(team.getSeasonPath('feedPosts', post.id), post);
      return post.id;
    },
  };

  beforeAll(async () => {
    // The SDK logs a warning for each denied write.
    setLogLevel('silent');
    const rules = readFileSync(join(__dirname, '../../firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
    clients.signedOut = createClient(environment.unauthenticatedContext().firestore());
    for (const actor of SIGNED_IN_ACTORS) {
      clients[actor] = createClient(environment.authenticatedContext(actor).firestore());
    }
    await seedDocument(
      `teams/${randomUUID()}`,
      createTeamFields(randomUUID(), { otherTeamCoach: 'head' }),
    );
  });

  beforeEach(async () => {
    team.teamId = randomUUID();
    team.seasonId = randomUUID();
    team.path = `teams/${team.teamId}`;
    await seedDocument(team.path, createTeamFields(team.seasonId, ROLE_BY_ACTOR));
    await seedDocument(team.getPath('claimRequests', 'claimant'), {
      userId: 'claimant',
      teamId: team.teamId,
      status: 'pending',
    });
  });

  afterAll(() => environment.cleanup());

  /** Runs `sendRequest(client, actor)` as every actor. All but `expectedActors` must be denied. */
  async function expectAllowedActors(expectedActors, sendRequest) {
    const allowedActors = [];
    for (const actor of ACTORS) {
      const request = sendRequest(clients[actor], actor);
      await request.then(
        () => allowedActors.push(actor),
        () => assertFails(request),
      );
    }
    expect(allowedActors).toEqual(expectedActors);
  }

  /** Expects that no actor can create, update or delete the document at `path`. */
  async function expectNoClientWrites(path, fields) {
    await expectAllowedActors([], (client) => client.setDocument(path, fields));
    await seedDocument(path, fields);
    await expectAllowedActors([], (client) => client.updateDocument(path, fields));
    await expectAllowedActors([], (client) => client.deleteDocument(path));
  }

  return { adminDb, clients, team, seedDocument, expectAllowedActors, expectNoClientWrites };
}

export function omitField(record, fieldName) {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== fieldName));
}

/** Values of `activeSeasonId` under which the fixture's season is closed. */
export const CLOSED_SEASON_CASES = [
  ['between seasons', null],
  ['after the next season starts', randomUUID()],
];
