import type { Disk } from './disk';

const FORMAT = 'format/';
const FORMAT_VERSION = '1';

/** Marks a new store with this format. False for a store that a newer app wrote: leave it alone. */
export async function claimFormat(disk: Disk): Promise<boolean> {
  const version = (await disk.read(FORMAT)).get('version');
  if (version === undefined) {
    disk.write(`${FORMAT}version`, FORMAT_VERSION);
    return true;
  }
  return version === FORMAT_VERSION;
}
