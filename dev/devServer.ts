import { emailRequestSchema } from '@tidewren/core';
import { createLanguageModel } from '../server/src/assistant/model/languageModel';
import { createSmtpMailer } from '../server/src/auth/mailer';
import { buildServer } from '../server/src/buildServer';
import { openDatabase } from '../server/src/db/database';
import { readSettings } from '../server/src/settings';
import { createSpeechEngine } from '../server/src/speech/speechEngine';
import { prepareDatabase } from './database';
import { codeWithoutMail } from './logins/seedAccount';
import { startMailCatcher } from './mailCatcher';
import { cannedSpeechEngine } from './standIns/speechEngine';

const MAILS_SHOWN = 3;

/** The real server on the dev database, with a mail catcher and two routes for the workbench. */
export async function startDevServer() {
  const databaseUrl = await prepareDatabase('tidewren_dev');
  const mail = await startMailCatcher();
  const settings = readSettings({
    MAIL_FROM: 'Tidewren <hello@tidewren.test>',
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.url,
  });
  const database = openDatabase(databaseUrl);
  const server = buildServer({
    settings,
    database,
    mailer: createSmtpMailer(settings),
    apple: null,
    languageModel: settings.assistant && createLanguageModel(settings.assistant),
    speechEngine: settings.speech ? createSpeechEngine(settings.speech) : cannedSpeechEngine,
  });

  server.get('/dev/mails', () => mail.mails.slice(-MAILS_SHOWN).reverse());
  server.post('/dev/sign-in-code', { schema: { body: emailRequestSchema } }, ({ body }) =>
    codeWithoutMail(database, body.email),
  );

  const url = await server.listen({ host: settings.host, port: settings.port });
  return { url, database, mailUrl: mail.url };
}
