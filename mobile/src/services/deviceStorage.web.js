import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

// AsyncStorage is localStorage on the web, whose 5 MB would not hold a usual account.
const database = createStore('rentals', 'entries');

export const deviceStorage = {
  keys: () => keys(database),
  read: (wanted) => getMany(wanted, database),
  write: (entries) => setMany(entries, database),
  remove: (wanted) => delMany(wanted, database),
};
