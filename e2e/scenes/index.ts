import { calendarScenes } from './calendar';
import { gettingInScenes } from './gettingIn';
import { logScenes } from './log';
import type { Scenes } from './scene';
import { todayScenes } from './today';

export const SCENES: Scenes = {
  ...calendarScenes,
  ...gettingInScenes,
  ...logScenes,
  ...todayScenes,
};
