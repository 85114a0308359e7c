import { auth } from './auth';
import { calendar } from './calendar';
import { catalog } from './catalog';
import { chat } from './chat';
import { common } from './common';
import { estimate } from './estimate';
import { log } from './log';
import { onboarding } from './onboarding';
import { periods } from './periods';
import { settings } from './settings';
import { sync } from './sync';
import { today } from './today';

export const en = {
  auth,
  calendar,
  catalog,
  chat,
  common,
  estimate,
  log,
  onboarding,
  periods,
  settings,
  sync,
  today,
};
