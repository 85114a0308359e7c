import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

/** A named store is SQLite on both platforms; the library's default one is plain files on iOS. */
export const storage: KeyValueStorage = createAsyncStorage('tidewren');
