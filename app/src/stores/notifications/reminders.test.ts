import { buildReminders } from './reminders';

const OPTIONS = { teamName: 'Eagles', tier: 'full', reminderTime: { hour: 15, minute: 30 } };

test.each(['head', 'assistant', 'teacher'])('role %s is reminded Monday to Friday', (role) => {
  expect(buildReminders({ ...OPTIONS, role })).toMatchObject(
    [2, 3, 4, 5, 6].map((weekday) => ({ weekday, hour: 15, minute: 30, tab: 'Roster' })),
  );
});

test('a player is reminded once a week', () => {
  expect(buildReminders({ ...OPTIONS, role: 'player' })).toMatchObject([{ weekday: 1, tab: 'Me' }]);
});

test.each(['head', 'player'])('only the Full tier mentions streaks to role %s', (role) => {
  expect(buildReminders({ ...OPTIONS, role })[0].body).toMatch(/streak/i);
  expect(JSON.stringify(buildReminders({ ...OPTIONS, role, tier: 'awards' }))).not.toMatch(
    /streak/i,
  );
});
