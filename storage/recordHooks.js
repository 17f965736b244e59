import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const RecordStoreContext = createContext(null);

/** Returns the store without subscribing to it. */
export function useRecordStore() {
  return useContext(RecordStoreContext);
}

/**
 * `selector` must return a stable value: a part of the state or a primitive, not a new array.
 * @template T
 * @param {(state: import('./recordStore.js').RecordState) => T} selector
 * @returns {T}
 */
export function useRecords(selector) {
  return useStore(useRecordStore(), selector);
}

export function useSetting(name) {
  return useRecords((state) => state.settings[name]);
}
