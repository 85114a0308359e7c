import { createLanguageModel } from './assistant/model/languageModel';
import { createAppleVerifier } from './auth/appleVerifier';
import { createSmtpMailer } from './auth/mailer';
import { buildServer } from './buildServer';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { readSettings } from './settings';
import { createSpeechEngine } from './speech/speechEngine';
import { sweep } from './sweep';
import { HOUR } from './time';

async function main() {
  const settings = readSettings(process.env);
  const database = openDatabase(settings.databaseUrl);
  const server = buildServer({
    settings,
    database,
    mailer: createSmtpMailer(settings),
    apple: settings.appleKey && (await createAppleVerifier(settings.appleKey)),
    languageModel: settings.assistant && createLanguageModel(settings.assistant),
    speechEngine: settings.speech && createSpeechEngine(settings.speech),
    log: process.stdout,
  });

  await migrate(database).catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new Error(`The database at DATABASE_URL could not be migrated: ${message || code}`);
  });
  await sweep(database);
  const sweeper = setInterval(() => {
    sweep(database).catch(err => server.log.error({ err }, 'sweep failed'));
  }, HOUR);

  const stopSignal = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.listen({ host: settings.host, port: settings.port });
  await stopSignal;

  server.log.info('stopping');
  clearInterval(sweeper);
  await server.close();
  await database.destroy();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
