import { CachesDirectoryPath, mkdir, unlink } from '@dr.pogodin/react-native-fs';

/** Never rejects: the file may be gone already, and one that stays goes at the next launch. */
export const removeCached = (path: string) => unlink(path).catch(() => {});

/** A folder that no backup includes. It starts empty, whatever a killed app left in it. */
export function createCacheFolder(name: string) {
  const folder = `${CachesDirectoryPath}/${name}`;
  const emptied = removeCached(folder);

  return {
    async pathFor(fileName: string) {
      await emptied;
      // The system may clear the cache at any time.
      await mkdir(folder);
      return `${folder}/${fileName}`;
    },
  };
}
