import { act, screen } from '@testing-library/react-native';

import { invokeCallable } from '../../app/src/data/requests';
import { createTestTeam } from '../support/teamFixtures';
import { submitJoin, submitNewTeam, tapControl } from './support/gestures';
import { launchIntoSettings } from './support/navigation';
import { backend, launchApp } from './support/phone';

jest.mock('../../app/src/data/requests', () => ({
  ...jest.requireActual('../../app/src/data/requests'),
  invokeCallable: jest.fn(),
}));
const actualRequests = jest.requireActual('../../app/src/data/requests');

/** Sends the next call, and withholds its reply until the returned function is called. */
function delayNextReply() {
  let reply;
  let resolveCall;
  invokeCallable.mockImplementationOnce((...args) => {
    reply = actualRequests.invokeCallable(...args);
    return new Promise((resolve) => (resolveCall = resolve));
  });
  return () => act(async () => resolveCall(await reply));
}

test('a late reply to joinTeam does not restart a skipped tutorial', async () => {
  const { playerCode } = await createTestTeam(backend);
  const deliverReply = delayNextReply();
  await launchApp({ account: await backend.createAccount() });
  await tapControl(/Join with a code/);
  await submitJoin(playerCode);
  await tapControl(/^Skip/);

  await deliverReply();

  expect(screen.getByText('Eagles Football')).toBeVisible();
});

test('a second team opens on its codes without a reply to createTeam', async () => {
  const { head } = await createTestTeam(backend);
  delayNextReply();
  await launchIntoSettings(head, /Join or create/, /Create a team \(coach\)/);
  await submitNewTeam();

  expect(await screen.findByLabelText(/^Player code:/)).toBeVisible();
});
