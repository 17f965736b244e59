import CheckboxControl from './CheckboxControl.js';
import SelectControl from './SelectControl.js';
import TextControl from './TextControl.js';

const TILE_BEHAVIORS = {
  normal: 'Working',
  slow: 'Slow',
  forbidden: 'Answers 403',
  rateLimited: 'Answers 429',
  html: 'Answers HTML',
  unreachable: 'Unreachable',
};
const TILE_SOURCES = { sample: 'Sample park', live: 'Live (uses the network)' };

export default function NetworkSection({ controls, state }) {
  const { isConnected, tileBehavior, tileSource } = state;

  // The reload drops the tiles of the previous source that are still on screen.
  async function handleTileSource(source) {
    await controls.setTileSource(source);
    controls.restartApp();
  }

  return (
    <section>
      <h2>Network</h2>
      <CheckboxControl label="Connected" isChecked={isConnected} onChange={controls.setConnected} />
      <SelectControl
        label="Tile server"
        options={TILE_BEHAVIORS}
        value={tileBehavior}
        onChange={controls.setTileBehavior}
      />
      <SelectControl
        label="Tiles"
        options={{ ...TILE_SOURCES, [tileSource]: TILE_SOURCES[tileSource] ?? 'From a URL' }}
        value={tileSource}
        onChange={handleTileSource}
      />
      <TextControl
        label="Tile URL"
        placeholder="http://localhost:9000/{z}/{x}/{y}.png"
        onSubmit={(template) => handleTileSource(template || 'sample')}
      />
    </section>
  );
}
