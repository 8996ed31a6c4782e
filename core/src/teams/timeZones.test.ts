import * as v from 'valibot';

import { TIME_ZONES } from './timeZoneList';
import { getTimeZoneCity, searchTimeZones } from './timeZones';
import { timeZoneSchema } from '../schemas/fields';

test('the time zone schema accepts every listed zone', () => {
  expect(TIME_ZONES.filter((timeZone) => !v.is(timeZoneSchema, timeZone))).toEqual([]);
});

test.each(['são paulo', 'America/Sao_Paulo'])('a search for %s finds its zone', (searchText) => {
  expect(searchTimeZones(TIME_ZONES, searchText, getTimeZoneCity)).toEqual(['America/Sao_Paulo']);
});
