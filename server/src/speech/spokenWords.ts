/** How Whisper writes what is not speech: [BLANK_AUDIO], (wind blowing), *music*, ♪. */
const SOUND_NOTES = /\[.*?\]|\(.*?\)|\*.*?\*|♪/g;

/** Whisper learned from subtitles, and fills silence with their closing lines. */
const CREDITS = /for watching|subscribe|subtitles by|captions by|transcribed by|next video/i;

/** It invents these too, but people also say them, so they count only beside other words. */
const PLEASANTRIES = /\b(thank you( (so|very) much)?|thanks|you|bye|so|oh|u[hm]+|hmm+|the end)\b/gi;

/** A transcript without what Whisper made up. Empty when nothing was said. */
export function spokenWords(transcript: string): string {
  const text = transcript
    .replace(SOUND_NOTES, ' ')
    .replace(/\s+/g, ' ')
    .split(/(?<=[.!?]) /)
    .filter(sentence => !CREDITS.test(sentence))
    .join(' ')
    .trim();
  return /[a-z\d]/i.test(text.replace(PLEASANTRIES, '')) ? text : '';
}
