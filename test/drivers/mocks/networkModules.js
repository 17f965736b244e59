import { subscribeToField } from '../../../dev/fakes/createDeviceState.js';
import { getPhoneState, mockPhone } from './mockPhone.js';

const STATUS_CODES = { forbidden: 403, rateLimited: 429 };

export const NetInfo = {
  configure(configuration) {
    mockPhone.netInfoConfiguration = configuration;
  },
  addEventListener(listener) {
    const reportState = (isConnected) => listener({ isConnected });
    reportState(getPhoneState().isConnected);
    return subscribeToField(mockPhone.deviceState, 'isConnected', reportState);
  },
};

/** expo/fetch. As on Android, a body that does not complete leaves arrayBuffer() pending. */
export async function fetch(url, requestOptions) {
  mockPhone.lastRequest = { url, ...requestOptions };
  const { isConnected, tileBehavior } = getPhoneState();
  if (!isConnected) throw new Error('fetch failed: Unable to resolve host');
  return {
    status: STATUS_CODES[tileBehavior] ?? 200,
    headers: new Map([
      ['content-type', tileBehavior === 'normal' ? 'image/png' : 'text/html'],
      ['cache-control', null],
    ]),
    arrayBuffer: () =>
      new Promise((resolve) => {
        if (tileBehavior !== 'slow') resolve(Uint8Array.of(0x89, 0x50, 0x4e, 0x47).buffer);
      }),
  };
}
