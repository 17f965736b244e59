import { screen } from '@testing-library/react-native';

import { describeOnAndroid, pressBack } from '../support/androidBack.js';
import { renderApp } from '../support/renderApp.js';
import { getMapProps, pressButton, sendMapEvent } from './mapTabSupport.js';

describeOnAndroid("Android's Back", () => {
  test('closes the search first and the sheet below it next', async () => {
    await renderApp();
    await sendMapEvent('onTap', { lat: 1, lon: 2 });
    await pressButton('Search');
    await pressBack();
    expect(screen.queryByLabelText('Close search')).toBeNull();
    expect(getMapProps().markers).toHaveLength(1);
    await pressBack();
    expect(getMapProps().markers).toEqual([]);
  });

  test('asks before it discards an outline', async () => {
    await renderApp();
    await pressButton('Tools');
    await pressButton('Ruler and area');
    for (const lat of [1, 2, 3]) await sendMapEvent('onTap', { lat, lon: lat * lat });
    await pressBack();
    expect(screen.getByText('Discard this measurement?')).toBeOnTheScreen();
    expect(getMapProps().markers).toHaveLength(3);
  });
});
