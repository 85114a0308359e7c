import { moveFile, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { once } from 'es-toolkit/function';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { v4 as uuid } from 'uuid';
import type { Files } from '../files';
import { createCacheFolder, removeCached } from './cacheFolder';

/** Any type may be picked, because other trackers' exports have endings that no phone knows. */
async function pickDocument() {
  try {
    const [picked] = await pick();
    return picked;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export function createFiles(): Files {
  const folder = createCacheFolder('files');

  /** Android lends us the original. iOS hands over a copy, which is ours to delete. */
  async function readerOf(uri: string) {
    if (Platform.OS === 'android') {
      return () => readFile(uri);
    }
    const path = await folder.pathFor(uuid());
    await moveFile(decodeURIComponent(uri), path);
    return once(() => readFile(path).finally(() => removeCached(path)));
  }

  return {
    async share({ name, mimeType, text }) {
      const path = await folder.pathFor(name);
      try {
        await writeFile(path, text);
        await Share.open({ url: encodeURI(`file://${path}`), type: mimeType, failOnCancel: false });
      } finally {
        // Android's sheet closes before the chosen app reads the file, so it waits for a relaunch.
        if (Platform.OS === 'ios') {
          await removeCached(path);
        }
      }
    },

    async pick() {
      const picked = await pickDocument();
      if (!picked) {
        return null;
      }
      // Some cloud drives on Android tell neither the name nor the size.
      const { name, size, uri } = picked;
      return { name: name ?? '', size: size ?? 0, readText: await readerOf(uri) };
    },
  };
}
