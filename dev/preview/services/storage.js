import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// The library's web build stores this in an IndexedDB database of the same name.
export const storage = createAsyncStorage('chalkbell');
