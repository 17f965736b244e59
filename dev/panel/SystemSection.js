import { DEFAULT_FREE_BYTE_COUNT } from '../fakes/createDeviceState.js';
import CheckboxControl from './CheckboxControl.js';
import TextControl from './TextControl.js';

export default function SystemSection({ controls, state }) {
  const { isForeground, freeByteCount, clipboardText, callLog } = state;
  return (
    <section>
      <h2>System</h2>
      <CheckboxControl
        label="App in the foreground"
        isChecked={isForeground}
        onChange={controls.setForeground}
      />
      <CheckboxControl
        label="Storage full"
        isChecked={freeByteCount === 0}
        onChange={(isFull) => controls.setFreeByteCount(isFull ? 0 : DEFAULT_FREE_BYTE_COUNT)}
      />
      <TextControl
        label="Clipboard"
        placeholder={clipboardText}
        onSubmit={controls.setClipboardText}
      />
      <div className="panel-row">
        <button onClick={controls.terminateWebViews}>Kill WebViews</button>
        <button onClick={controls.restartApp}>Restart</button>
        <button onClick={controls.reset}>Erase all</button>
      </div>
      {callLog.openedSettings.length > 0 && (
        <p>Opened the {callLog.openedSettings.at(-1)} settings</p>
      )}
      {callLog.openedUrls.length > 0 && <p>Opened {callLog.openedUrls.at(-1)}</p>}
    </section>
  );
}
