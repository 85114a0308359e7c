import { clamp } from 'es-toolkit/math';

const QUIET_ROOM_DECIBELS = -50;

/** From a microphone's decibels, where 0 is the loudest it can take, to a level from 0 to 1. */
export const loudness = (decibels = QUIET_ROOM_DECIBELS) =>
  clamp(1 - decibels / QUIET_ROOM_DECIBELS, 0, 1);
