import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const storage = {
  // A named instance writes a batch in one transaction. The default export does not on iOS.
  openDatabase: name => createAsyncStorage(name),
};
