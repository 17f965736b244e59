// public/fileServiceWorker.js reads the 'fileContent' table under these same names.
const DATABASE_NAME_PREFIX = 'groundsheet-preview-';
const STORE_NAME = 'values';

function openDatabase(tableName) {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME_PREFIX + tableName);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** @returns {import('../fakes/createMemoryTable.js').Table} */
export function openIndexedDbTable(tableName) {
  const databasePromise = openDatabase(tableName);

  async function runTransaction(mode, createRequest) {
    const database = await databasePromise;
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(STORE_NAME, mode, { durability: 'relaxed' });
      const request = createRequest(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(request?.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    get: (key) => runTransaction('readonly', (store) => store.get(key)),
    put: (key, value) => runTransaction('readwrite', (store) => store.put(value, key)),
    remove: (keys) =>
      runTransaction('readwrite', (store) => keys.forEach((key) => store.delete(key))),
    listKeys: (keyPrefix) =>
      runTransaction('readonly', (store) =>
        store.getAllKeys(IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`)),
      ),
  };
}
