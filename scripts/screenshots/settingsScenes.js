import { HELP_TOPICS } from '../../help/helpTopics.js';

function createScene(...buttonNames) {
  return async ({ openApp }) => {
    const app = await openApp();
    for (const name of ['Settings', ...buttonNames]) await app.pressButton(name);
    return app;
  };
}

export default {
  settings: createScene(),
  'settings-coordinate-format': createScene('Coordinate format'),
  'settings-tile-sources': createScene('Tile sources'),
  'settings-tile-url-error': async (context) => {
    const app = await createScene('Tile sources', 'Satellite')(context);
    await app.fillField('Tile URL', 'https://example.com/{z}/{x}.png');
    await app.pressButton('Save');
    return app;
  },
  'settings-clear-cache': createScene('Clear tile cache'),
  'settings-delete-all': createScene('Delete all data'),
  'settings-about': createScene('About'),
  'help-topics': createScene('Help'),
  ...Object.fromEntries(
    HELP_TOPICS.map(({ page, title }) => [`help-${page}`, createScene('Help', title)]),
  ),
};
