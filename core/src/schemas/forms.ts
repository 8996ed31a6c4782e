/** Schemas that turn the text of a form into the values that are stored. */
import * as v from 'valibot';

import { LIMITS } from '../limits';
import {
  categorySchema,
  displayNameSchema,
  gradYearSchema,
  hexColorSchema,
  jerseyNumberSchema,
  joinCodeSchema,
  pointsSchema,
  sportSchema,
  teamNameSchema,
} from './fields';
import { STAFF_ROLES } from '../records/team';

const optionalTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.transform((text) => text || null),
);

export const emailSchema = v.pipe(v.string(), v.trim(), v.rfcEmail('email'));
export const passwordSchema = v.pipe(v.string(), v.nonEmpty('password'));
export const newPasswordSchema = v.pipe(
  v.string(),
  v.minLength(LIMITS.minPasswordLength, 'newPassword'),
);

export const playerFormSchema = v.object({
  displayName: displayNameSchema,
  jerseyNumber: v.pipe(optionalTextSchema, v.nullable(jerseyNumberSchema)),
  gradYear: v.pipe(
    optionalTextSchema,
    v.transform((text) => (text === null ? null : Number(text))),
    v.nullable(gradYearSchema),
  ),
});

export const joinFormSchema = v.object({
  ...playerFormSchema.entries,
  code: joinCodeSchema,
  role: v.picklist(['player', ...STAFF_ROLES]),
  isClaim: v.boolean(),
});

export const awardFormSchema = v.object({
  membershipIds: v.pipe(
    v.array(v.string()),
    v.minLength(1, 'players'),
    v.maxLength(LIMITS.maxPlayerCount, 'players'),
  ),
  category: categorySchema,
  points: pointsSchema,
  note: v.pipe(
    optionalTextSchema,
    v.nullable(v.pipe(v.string(), v.maxLength(LIMITS.maxNoteLength, 'note'))),
  ),
  isPublic: v.boolean(),
});

export const brandingFormSchema = v.object({
  name: teamNameSchema,
  sport: sportSchema,
  primaryColor: hexColorSchema,
  secondaryColor: hexColorSchema,
});
