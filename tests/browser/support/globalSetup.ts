import { backend } from './demoBackend';
import { serveWebBuild } from './webServer';
import { runWithoutTriggers } from '../../../dev/seed/backgroundTriggers';
import { seedDemoTeam } from '../../../dev/seed/seedDemoTeam';
import { storeFinalLeaderboards } from '../../../functions/src/leaderboards/storeFinalLeaderboards';

export default async function setUpBrowserTests() {
  const demoTeam = await runWithoutTriggers(() => seedDemoTeam(backend, Date.now()));
  await storeFinalLeaderboards(backend.db, Date.now());
  const server = await serveWebBuild();

  // Workers inherit the environment.
  process.env.DEMO_TEAM = JSON.stringify(demoTeam);
  process.env.APP_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
}
