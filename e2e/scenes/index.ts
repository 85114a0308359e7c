import { calendarScenes } from './calendar';
import { chatScenes } from './chat';
import { gettingInScenes } from './gettingIn';
import { healthScenes } from './health';
import { importScenes } from './import';
import { insightsScenes } from './insights';
import { logScenes } from './log';
import type { Scenes } from './scene';
import { settingsScenes } from './settings';
import { todayScenes } from './today';

export const SCENES: Scenes = {
  ...calendarScenes,
  ...chatScenes,
  ...gettingInScenes,
  ...healthScenes,
  ...importScenes,
  ...insightsScenes,
  ...logScenes,
  ...settingsScenes,
  ...todayScenes,
};
