import { randomUUID } from 'node:crypto';

import { computeGradYear, type PlayerDetails, type PlayerGroup, type Role } from '@varsity99/core';

import { TEST_LOGINS } from './testLogins';

interface MemberTraits {
  /** Mean number of individual awards on a school day. At 0, the player gets no award at all. */
  awardRate: number;
  /** The exact streak that ends on the latest school day. Without it, the streak is random. */
  currentStreak?: number;
  /** Number of days, up to today, without an individual award. */
  overlookedDayCount?: number;
  /** The player was added by a coach and has no account. */
  isUnclaimed?: boolean;
}

export interface DemoMember extends PlayerDetails, MemberTraits {
  role: Role;
}

export interface SeededMember extends DemoMember {
  membershipId: string;
}

const PLAYER_ROWS: [string, string | null, number | null, MemberTraits][] = [
  // Display name, jersey, school grade, traits
  [TEST_LOGINS.player.displayName, '7', 11, { awardRate: 3.6, currentStreak: 28 }],
  ['DeShawn Carter', '1', 12, { awardRate: 4.2, currentStreak: 30 }],
  ['Mateo Hernández', '22', 12, { awardRate: 3.2, currentStreak: 26 }],
  ['Lukas Müller', '54', 11, { awardRate: 2.6, currentStreak: 17 }],
  ['Connor O’Neil', '12', 12, { awardRate: 2.4, currentStreak: 13 }],
  ['Tavita Faleolo', '77', 12, { awardRate: 0.8, currentStreak: 10 }],
  ['Jalen Brooks', '0', 11, { awardRate: 0.8, currentStreak: 9 }],
  ['Ethan Nguyen', '00', 10, { awardRate: 1.8, currentStreak: 6 }],
  ['Christopher Vandenberg-Alvarez', '68', 11, { awardRate: 1.7 }],
  ['Maya Castellanos', '3', 11, { awardRate: 1.6 }],
  ['Chidi Okafor', '44', 12, { awardRate: 1.5 }],
  ['Wyatt Kowalski', '72', 12, { awardRate: 1.4 }],
  ['Isaiah Washington', '5', 11, { awardRate: 1.3 }],
  ['Arjun Patel', '81', 10, { awardRate: 1.2 }],
  ['Darius King Jr.', '21', 12, { awardRate: 1.2 }],
  ['Noah Goldberg', '15', 10, { awardRate: 1.1 }],
  ['Kai Yamamoto', '24', 11, { awardRate: 1.1 }],
  ['Andre Baptiste', '9', 12, { awardRate: 1 }],
  ['Cole McAllister', '62', 11, { awardRate: 1 }],
  ['Omar Haddad', '33', 10, { awardRate: 1 }],
  ['Diego Peña', '28', 11, { awardRate: 0.9 }],
  ['T.J. Robinson', '2', 10, { awardRate: 0.9 }],
  ['Hunter Schaefer', '75', 12, { awardRate: 0.9 }],
  ['Malik Thompson', '11', 9, { awardRate: 0.8 }],
  ['Owen Fitzgerald', '88', 11, { awardRate: 0.8 }],
  ['Samuel Tesfaye', '26', 10, { awardRate: 0.8 }],
  ['Brody Larsen', '58', 10, { awardRate: 0.7 }],
  ['Xavier Coleman', '4', 9, { awardRate: 0.7 }],
  ['Min-jun Park', '19', 9, { awardRate: 0.7 }],
  ['Eli Yazzie', '40', 11, { awardRate: 0.6 }],
  ['Gabriel Ferreira', '91', 10, { awardRate: 0.6 }],
  ['Bo Li', '30', 9, { awardRate: 0.6 }],
  ['Nico DeLuca', '52', 9, { awardRate: 0.5 }],
  ['Trevor Simmons', '99', 12, { awardRate: 0.6, isUnclaimed: true }],
  ['Amari Jefferson', '17', 9, { awardRate: 0.5, isUnclaimed: true }],
  ['Luis Ortega', '65', 10, { awardRate: 0.5, isUnclaimed: true }],
  ['Caleb Whitaker', '47', 10, { awardRate: 0.6, overlookedDayCount: 17 }],
  ['Peter Novak', '84', 9, { awardRate: 0.6, overlookedDayCount: 26 }],
  ['Jonah Reyes', '36', 9, { awardRate: 0 }],
  ['Micah Sandoval', null, null, { awardRate: 0, isUnclaimed: true }],
];

const STAFF_ROWS: [string, Role][] = [
  [TEST_LOGINS.assistant.displayName, 'assistant'],
  ['Coach Adeyemi', 'assistant'],
  [TEST_LOGINS.teacher.displayName, 'teacher'],
  ['Mr. Banerjee', 'teacher'],
];

/** Lists every member except the head coach, whom `createTeam` adds. */
export function listDemoMembers(schoolEndYear: number): DemoMember[] {
  const staff = STAFF_ROWS.map(([displayName, role]): DemoMember => ({
    role,
    displayName,
    jerseyNumber: null,
    gradYear: null,
    awardRate: 0,
  }));
  const players = PLAYER_ROWS.map(([displayName, jerseyNumber, grade, traits]): DemoMember => ({
    role: 'player',
    displayName,
    jerseyNumber,
    gradYear: grade === null ? null : computeGradYear(grade, schoolEndYear),
    ...traits,
  }));
  return [...staff, ...players];
}

export function createDemoGroups(
  players: readonly SeededMember[],
  schoolEndYear: number,
): PlayerGroup[] {
  const varsityPlayers = players.filter(
    ({ gradYear }) => gradYear !== null && gradYear <= schoolEndYear + 1,
  );
  const playersByGroupName = {
    Varsity: varsityPlayers,
    JV: players.filter((player) => !varsityPlayers.includes(player)),
    Seniors: players.filter(({ gradYear }) => gradYear === schoolEndYear),
    // Offensive linemen wear 50 to 79.
    'Offensive line': players.filter(({ jerseyNumber }) => /^[5-7]\d$/.test(jerseyNumber ?? '')),
  };
  return Object.entries(playersByGroupName).map(([name, groupPlayers]) => ({
    id: randomUUID(),
    name,
    membershipIds: groupPlayers.map((player) => player.membershipId),
  }));
}
