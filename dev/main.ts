import { yearOf } from '@tidewren/core';
import { createClock } from '../src/services/clock';
import { startDevServer } from './devServer';
import { sampleHistory } from './logins/sampleHistory';
import { seedAccount } from './logins/seedAccount';
import { TEST_LOGINS, type TestLogin } from './logins/testLogins';

async function main() {
  const server = await startDevServer();

  const today = createClock(() => new Date()).today();
  for (const { email, person } of Object.values<TestLogin>(TEST_LOGINS)) {
    if (person) {
      const profile = { birthYear: yearOf(today) - person.age, region: person.region };
      await seedAccount(server, email, { profile, ...sampleHistory(today, person.habits) });
    }
  }

  process.env.PREVIEW_API_URL = server.url;
  const { createServer } = await import('vite');
  const preview = await createServer({ configFile: 'dev/preview/vite.config.mts' });
  await preview.listen();

  console.log(`Preview and inbox  ${preview.resolvedUrls?.local[0]}`);
  console.log(`Server             ${server.url}`);
  console.log(`Mail catcher       ${server.mailUrl}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
