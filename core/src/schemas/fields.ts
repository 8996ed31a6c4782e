/**
 * Field schemas shared by forms and callables. Each message is a key under `validation` in the
 * app's translations.
 */
import * as v from 'valibot';

import { LIMITS } from '../limits';
import { CATEGORIES } from '../records/award';
import { JOIN_CODE_LENGTH, normalizeJoinCode } from '../teams/joinCodes';
import { cleanSingleLine } from '../text';

function isCalendarDate(text: string): boolean {
  const instant = Date.parse(text);
  return !Number.isNaN(instant) && new Date(instant).toISOString().slice(0, 10) === text;
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function createNameSchema(maxLength: number, message: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(message),
    v.transform(cleanSingleLine),
    v.minLength(LIMITS.minNameLength, message),
    v.maxLength(maxLength, message),
  );
}

function createIntegerSchema(min: number, max: number, message: string): v.GenericSchema<number> {
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

export const idSchema = v.pipe(v.string(), v.uuid());
export const teamNameSchema = createNameSchema(LIMITS.maxTeamNameLength, 'teamName');
export const sportSchema = createNameSchema(LIMITS.maxSportLength, 'sport');
export const seasonNameSchema = createNameSchema(LIMITS.maxSeasonNameLength, 'seasonName');
export const displayNameSchema = createNameSchema(LIMITS.maxDisplayNameLength, 'displayName');
export const presetNameSchema = createNameSchema(LIMITS.maxPresetNameLength, 'presetName');
export const groupNameSchema = createNameSchema(LIMITS.maxGroupNameLength, 'groupName');
export const dateSchema = v.pipe(
  v.string('date'),
  v.isoDate('date'),
  v.check(isCalendarDate, 'date'),
);
export const timeZoneSchema = v.pipe(v.string('timeZone'), v.check(isTimeZone, 'timeZone'));
export const categorySchema = v.picklist(CATEGORIES);

export const jerseyNumberSchema = v.pipe(
  v.string('jerseyNumber'),
  v.trim(),
  v.regex(/^\d{1,3}$/, 'jerseyNumber'),
);

export const gradYearSchema = createIntegerSchema(
  LIMITS.minGradYear,
  LIMITS.maxGradYear,
  'gradYear',
);
export const pointsSchema = createIntegerSchema(
  LIMITS.minAwardPoints,
  LIMITS.maxAwardPoints,
  'points',
);
export const ratingScaleSchema = createIntegerSchema(
  LIMITS.minRatingScale,
  LIMITS.maxRatingScale,
  'ratingScale',
);

export const joinCodeSchema = v.pipe(
  v.string('joinCode'),
  v.transform(normalizeJoinCode),
  v.length(JOIN_CODE_LENGTH, 'joinCode'),
);

/** Accepts six hex digits with or without `#`, and outputs `#RRGGBB` in uppercase. */
export const hexColorSchema = v.pipe(
  v.string('hexColor'),
  v.trim(),
  v.regex(/^#?[0-9a-f]{6}$/i, 'hexColor'),
  v.transform((text) => `#${text.slice(-6).toUpperCase()}`),
);
