/** @returns {import('../../drivers/driverTypes.js').Clipboard} */
export function createFakeClipboard({ deviceState }) {
  return {
    getText: async () => deviceState.getState().clipboardText,
    setText: async (clipboardText) => deviceState.setState({ clipboardText }),
  };
}
