export function postMessage(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Calls the MapView prop `name`. */
export function emitEvent(name, ...args) {
  postMessage({ type: 'event', name, args });
}

export function reportWarning(text) {
  postMessage({ type: 'warning', text });
}

export function addMessageHandlers(handlersByType) {
  function handleMessage(event) {
    const message = JSON.parse(event.data);
    handlersByType[message.type](message);
  }
  // react-native-webview dispatches on `window` on iOS and on `document` on Android.
  window.addEventListener('message', handleMessage);
  document.addEventListener('message', handleMessage);
}
