// @exodus/bytes assumes that a runtime with a Buffer global has a complete TextDecoder. Under
// jest-expo, Buffer is Node's and TextDecoder is Expo's UTF-8-only polyfill. Loading the library
// without Buffer selects the code path that Hermes runs.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;
