import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './KeyValueStorage';

/** The app's database: SQLite on a phone, IndexedDB in a browser. Its name never changes. */
export function createDeviceStorage(
  runExclusive: KeyValueStorage['runExclusive'],
): KeyValueStorage {
  const database = createAsyncStorage('twolobe');
  return {
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    runExclusive,
  };
}
