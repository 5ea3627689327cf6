import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** AsyncStorage's interface on IndexedDB. Its own browser build is limited to about 5 MB. */
export function createBrowserStorage() {
  const store = createStore('valise-storage', 'rows');
  return {
    getItem: async (key) => (await get(key, store)) ?? null,
    async multiGet(rowKeys) {
      const values = await getMany(rowKeys, store);
      return rowKeys.map((key, index) => [key, values[index] ?? null]);
    },
    setItem: (key, value) => set(key, value, store),
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (rowKeys) => delMany(rowKeys, store),
    getAllKeys: () => keys(store),
  };
}
