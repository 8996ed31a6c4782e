import { expectRefusal } from './backend';
import { addClaimRequest, addMember, createTestTeam, markRemoved, readTeam } from './teamFixtures';

const CREATE_CALLER_BY_NAME = {
  head: (_, team) => team.head,
  assistant: (backend, team) => addMember(backend, team, 'assistant'),
  teacher: (backend, team) => addMember(backend, team, 'teacher'),
  player: (backend, team) => addMember(backend, team, 'player'),
  'pending claimant': addClaimRequest,
  'head of another team': async (backend) => (await createTestTeam(backend)).head,
  'removed assistant': async (backend, team) => {
    const assistant = await addMember(backend, team, 'assistant');
    await markRemoved(backend, team, assistant);
    return assistant;
  },
};

/** Defines a test for each kind of caller outside `allowedRoles`: it is refused and changes nothing. */
export function testRefusedCallers({ backend, getTeam, allowedRoles, callAs }) {
  const refusedCallerNames = Object.keys(CREATE_CALLER_BY_NAME).filter(
    (name) => !allowedRoles.includes(name),
  );

  test.each(refusedCallerNames)('refuses the caller: %s', async (callerName) => {
    const caller = await CREATE_CALLER_BY_NAME[callerName](backend, getTeam());
    const teamBefore = await readTeam(backend, getTeam());

    await expectRefusal(callAs(caller), 'notAllowed');

    expect(await readTeam(backend, getTeam())).toEqual(teamBefore);
  });
}

/** Defines a test for each of `invalidOverrides`, which `callWith` merges into a valid input. */
export function testInvalidInputs(callWith, invalidOverrides) {
  test.each(invalidOverrides)('refuses the input %j', (overrides) =>
    expectRefusal(callWith(overrides), 'invalidInput'),
  );
}
