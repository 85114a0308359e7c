import { auth } from './auth';
import { calendar } from './calendar';
import { catalog } from './catalog';
import { chat } from './chat';
import { common } from './common';
import { estimate } from './estimate';
import { insights } from './insights';
import { lock } from './lock';
import { health } from './health';
import { importing } from './importing';
import { log } from './log';
import { onboarding } from './onboarding';
import { periods } from './periods';
import { reminders } from './reminders';
import { settings } from './settings';
import { summary } from './summary';
import { sync } from './sync';
import { today } from './today';

export const en = {
  auth,
  calendar,
  catalog,
  chat,
  common,
  estimate,
  insights,
  lock,
  health,
  importing,
  log,
  onboarding,
  periods,
  reminders,
  settings,
  summary,
  sync,
  today,
};
