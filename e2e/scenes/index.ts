import { calendarScenes } from './calendar';
import { gettingInScenes } from './gettingIn';
import { logScenes } from './log';
import type { Scenes } from './scene';
import { settingsScenes } from './settings';
import { todayScenes } from './today';

export const SCENES: Scenes = {
  ...calendarScenes,
  ...gettingInScenes,
  ...logScenes,
  ...settingsScenes,
  ...todayScenes,
};
