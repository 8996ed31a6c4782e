import { randomUUID } from 'node:crypto';

import {
  CATEGORIES,
  getDayStart,
  getTeamDate,
  isCoachRole,
  isPublicByDefault,
  isSchoolDay,
  listActiveStaff,
  shiftDate,
  type Award,
  type AwardContent,
  type SeasonKey,
  type TeamRecord,
} from '@varsity99/core';

import { INDIVIDUAL_AWARD_TEMPLATES, TEAM_AWARDS, WEEKEND_AWARDS } from './demoAwardContent';
import type { SeededMember } from './demoRoster';
import type { RandomGenerator } from './random';

/** Number of days with awards, today included. */
export const HISTORY_DAY_COUNT = 42;

const HOUR_MS = 60 * 60 * 1000;
const FIRST_AWARD_HOUR = 7;
const LAST_AWARD_HOUR = 19;
const MAX_DAILY_AWARD_COUNT = 6;
const SCHOOL_DAYS_PER_TEAM_AWARD = 6;

interface HistoryContext {
  team: TeamRecord;
  seasonKey: SeasonKey;
  random: RandomGenerator;
  now: number;
}

/** One submission of the award form. */
interface Submission {
  content: AwardContent;
  players: readonly SeededMember[];
}

/** Both indexes count back from today, which has 0. */
interface SchoolDay {
  dayIndex: number;
  schoolDayIndex: number;
}

/** Picks an instant in the daytime of `date`. Today's window moves back to end by `now`. */
function pickInstant({ team, random, now }: HistoryContext, date: string): number {
  const dayStart = getDayStart(date, team.timeZone);
  const windowEnd = Math.min(now, dayStart + LAST_AWARD_HOUR * HOUR_MS);
  const windowStart = Math.min(windowEnd - HOUR_MS, dayStart + FIRST_AWARD_HOUR * HOUR_MS);
  return random.pickInteger(Math.max(dayStart, windowStart), windowEnd);
}

function createBatch(context: HistoryContext, date: string, submission: Submission): Award[] {
  const { team, seasonKey, random } = context;
  const { content, players } = submission;
  const givers = listActiveStaff(team).filter(({ role }) =>
    content.category === 'classroom' ? role === 'teacher' : isCoachRole(role),
  );
  const giverMembershipId = random.pickItem(givers).membershipId;
  const createdAt = pickInstant(context, date);
  const batchId = randomUUID();
  return players.map((player, index) => ({
    id: index === 0 ? batchId : randomUUID(),
    ...seasonKey,
    ...content,
    playerMembershipId: player.membershipId,
    giverMembershipId,
    batchId,
    batchSize: players.length,
    createdAt,
    revokedAt: null,
  }));
}

function pickIndividualContent(random: RandomGenerator): AwardContent {
  const category = random.pickItem(CATEGORIES);
  const [points, note] = random.pickItem(INDIVIDUAL_AWARD_TEMPLATES[category]);
  const isPublic = isPublicByDefault(category) || random.pickBoolean(0.25);
  return { category, points, note, isPublic };
}

function pickAwardCount(random: RandomGenerator, player: SeededMember, day: SchoolDay): number {
  const { awardRate, currentStreak = 0, overlookedDayCount = 0 } = player;
  if (day.dayIndex < overlookedDayCount) return 0;
  const awardCount = Array.from({ length: MAX_DAILY_AWARD_COUNT }).filter(() =>
    random.pickBoolean(awardRate / MAX_DAILY_AWARD_COUNT),
  ).length;
  return day.schoolDayIndex < currentStreak ? Math.max(1, awardCount) : awardCount;
}

function pickSchoolDaySubmissions(
  random: RandomGenerator,
  players: readonly SeededMember[],
  day: SchoolDay,
): Submission[] {
  // A player is absent on the school day before their streak starts.
  const presentPlayers = players.filter((player) => player.currentStreak !== day.schoolDayIndex);
  const submissions = presentPlayers.flatMap((player) =>
    Array.from({ length: pickAwardCount(random, player, day) }, () => ({
      content: pickIndividualContent(random),
      players: [player],
    })),
  );
  if (day.schoolDayIndex % SCHOOL_DAYS_PER_TEAM_AWARD === 0) {
    submissions.push({ content: random.pickItem(TEAM_AWARDS), players: presentPlayers });
  }
  return submissions;
}

function pickWeekendSubmission(
  random: RandomGenerator,
  players: readonly SeededMember[],
): Submission {
  const volunteers = players.filter(
    (player) => player.overlookedDayCount === undefined && random.pickBoolean(player.awardRate / 4),
  );
  return { content: random.pickItem(WEEKEND_AWARDS), players: volunteers };
}

/** Generates the awards of the last HISTORY_DAY_COUNT days. None is later than `context.now`. */
export function generateDemoAwards(
  context: HistoryContext,
  players: readonly SeededMember[],
): Award[] {
  const { team, random, now } = context;
  const today = getTeamDate(now, team.timeZone);
  const dates = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => shiftDate(today, -index));
  const schoolDates = dates.filter((date) => isSchoolDay(date, new Set(team.noSchoolDates)));
  const awardedPlayers = players.filter((player) => player.awardRate > 0);

  return dates.flatMap((date, dayIndex) => {
    const schoolDayIndex = schoolDates.indexOf(date);
    const submissions =
      schoolDayIndex === -1
        ? [pickWeekendSubmission(random, awardedPlayers)]
        : pickSchoolDaySubmissions(random, awardedPlayers, { dayIndex, schoolDayIndex });
    return submissions.flatMap((submission) => createBatch(context, date, submission));
  });
}
