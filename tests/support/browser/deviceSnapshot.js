// Playwright's `storageState` drops the blobs in which the browser's file system keeps its files.

const BLANK_PAGE_PATH = '/blank';

/** Runs in the page. Every database of the app has one store, of strings or of blobs. */
async function readStorage() {
  const getResult = (request) =>
    new Promise((resolve, reject) =>
      Object.assign(request, { onsuccess: () => resolve(request.result), onerror: reject }),
    );
  const encodeValue = async (value) =>
    value instanceof Blob
      ? { base64: new Uint8Array(await value.arrayBuffer()).toBase64() }
      : value;

  const databases = [];
  for (const { name } of await indexedDB.databases()) {
    if (name.startsWith('valise')) {
      const database = await getResult(indexedDB.open(name));
      const [storeName] = database.objectStoreNames;
      const store = database.transaction(storeName).objectStore(storeName);
      const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(getResult));
      databases.push({ name, storeName, keys, values: await Promise.all(values.map(encodeValue)) });
    }
  }
  return JSON.stringify({ databases, localItems: { ...localStorage } });
}

/** Runs in the page. */
async function writeStorage(snapshot) {
  const { databases, localItems } = JSON.parse(snapshot);
  Object.assign(localStorage, localItems);
  for (const { name, storeName, keys, values } of databases) {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => {
      const store = request.result.createObjectStore(storeName);
      values.forEach((value, index) =>
        store.put(
          value.base64 === undefined ? value : new Blob([Uint8Array.fromBase64(value.base64)]),
          keys[index],
        ),
      );
    };
    await new Promise((onsuccess, onerror) => Object.assign(request, { onsuccess, onerror }));
    request.result.close();
  }
}

/** Returns everything that the app in `page` has stored. */
export function captureDeviceSnapshot(page) {
  return page.evaluate(readStorage);
}

/** Writes `snapshot` into the storage of a `page` that has not loaded the app yet. */
export async function restoreDeviceSnapshot(page, snapshot) {
  await page.route(BLANK_PAGE_PATH, (route) => route.fulfill({ contentType: 'text/html' }));
  await page.goto(BLANK_PAGE_PATH);
  await page.evaluate(writeStorage, snapshot);
}
