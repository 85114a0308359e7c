import { historyOf, taps, type Scenes } from './scene';

const user = { ...historyOf(3), profile: { region: 'GB' } };

export const settingsScenes: Scenes = {
  'settings-top': { user, steps: taps('Settings') },
  'settings-defaults': { user, steps: taps('Settings', 'Cycle defaults') },
  'settings-pause': { user, steps: taps('Settings', 'Pause estimates', 'After birth') },
};
