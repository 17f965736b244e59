import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';

/**
 * @typedef {object} OverlayImage The runtime state of an overlay's tile pyramid.
 * @property {'building' | 'ready' | 'missing' | 'failed'} status
 * @property {string} directoryUri
 * @property {'jpg' | 'png'} extension
 * @property {string | null} thumbnailUri
 * @property {number | null} finestReadyLevel Null until the overview level exists.
 */

export const OverlayImageContext = createContext(null);

export function createOverlayImageStore() {
  const store = createStore(() => ({}));
  return {
    ...store,
    /** @param {OverlayImage | undefined} image Undefined removes the entry. */
    setOverlayImage(overlayId, image) {
      const images = { ...store.getState(), [overlayId]: image };
      if (!image) delete images[overlayId];
      store.setState(images, true);
    },
  };
}

export function useOverlayImageStore() {
  return useContext(OverlayImageContext);
}

/** @returns {Record<string, OverlayImage>} By overlay id. */
export function useOverlayImages() {
  return useStore(useOverlayImageStore());
}

/** @returns {OverlayImage | undefined} */
export function useOverlayImage(overlayId) {
  return useStore(useOverlayImageStore(), (images) => images[overlayId]);
}
