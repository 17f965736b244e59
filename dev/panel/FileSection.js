import { chooseBrowserFile } from '../browser/chooseBrowserFile.js';
import { downloadFile } from '../browser/downloadFile.js';

const SAMPLE_LABELS = {
  paperMap: 'Paper map',
  tiltedPhoto: 'Tilted photo',
  landmarks: 'Landmarks GPX',
};

export default function FileSection({ controls, state: { sharedItems } }) {
  async function handleOpenOtherFile() {
    const file = await chooseBrowserFile('');
    if (file) controls.sendIncomingFile(file);
  }

  return (
    <section>
      <h2>Files</h2>
      {Object.entries(SAMPLE_LABELS).map(([key, label]) => (
        <div key={key} className="panel-row" role="group" aria-label={label}>
          <span>{label}</span>
          <button onClick={() => controls.getSampleFile(key).then(controls.sendIncomingFile)}>
            Open in app
          </button>
          <button onClick={() => controls.getSampleFile(key).then(downloadFile)}>Download</button>
        </div>
      ))}
      <div className="panel-row">
        <span>Another file</span>
        <button onClick={handleOpenOtherFile}>Open in app…</button>
      </div>
      {sharedItems.map(({ name, text }, index) => (
        <p key={index}>Shared: {name ?? text}</p>
      ))}
    </section>
  );
}
