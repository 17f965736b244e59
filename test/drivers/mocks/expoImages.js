// expo-image and expo-image-manipulator, over the fake image format. Every native object is in the
// call log's `unreleasedImages` until it is released.

import { addCallLogEntry, removeCallLogEntry } from '../../../dev/fakes/createDeviceState.js';
import { createFakeImageBytes, readFakeImageSize } from '../../../dev/fakes/fakeImageFormat.js';
import { File } from './expoFileSystem.js';
import { CACHE_PATH, getPhoneState, mockPhone, putMockFile } from './mockPhone.js';

function createSharedObject(fields) {
  const sharedObject = {
    ...fields,
    release: () => removeCallLogEntry(mockPhone.deviceState, 'unreleasedImages', sharedObject),
  };
  addCallLogEntry(mockPhone.deviceState, 'unreleasedImages', sharedObject);
  return sharedObject;
}

function requireUnreleased(sharedObject) {
  if (!getPhoneState().callLog.unreleasedImages.includes(sharedObject)) {
    throw new Error('Cannot use shared object that was already released');
  }
}

function createImageRef({ width, height }) {
  return createSharedObject({
    width,
    height,
    async saveAsync({ format }) {
      requireUnreleased(this);
      const bytes = createFakeImageBytes({ widthPx: width, heightPx: height, format });
      return { uri: putMockFile(`${CACHE_PATH}/ImageManipulator/${crypto.randomUUID()}`, bytes) };
    },
  });
}

export const Image = {
  clearDiskCache: async () => true,
  async loadAsync({ uri }, { maxWidth, maxHeight }) {
    const { widthPx, heightPx } = readFakeImageSize(await new File(uri).bytes());
    const scale = Math.min(1, maxWidth / widthPx, maxHeight / heightPx);
    return createSharedObject({
      width: Math.round(widthPx * scale),
      height: Math.round(heightPx * scale),
    });
  },
};

export const ImageManipulator = {
  manipulate(sourceRef) {
    requireUnreleased(sourceRef);
    let size = sourceRef;
    return createSharedObject({
      resize(targetSize) {
        mockPhone.resizeSteps.push(targetSize);
        size = targetSize;
      },
      // As in both sources, origin plus size is not checked.
      crop(rectangle) {
        size = rectangle;
      },
      renderAsync: async () => createImageRef(size),
    });
  },
};
