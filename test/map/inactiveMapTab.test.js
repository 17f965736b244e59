import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { renderApp } from '../support/renderApp.js';
import { pressButton, sendMapEvent } from './mapTabSupport.js';

function listDisplayValues(element) {
  if (!element) return [];
  return [StyleSheet.flatten(element.props.style)?.display, ...listDisplayValues(element.parent)];
}

// iOS deletes the native views below `display: none`, and the map page with them.
test('the map stays in the layout while another tab is open', async () => {
  await renderApp();
  await pressButton('Overlays');
  await screen.findByText('Add your first overlay');
  const mapView = screen.getByLabelText('Map view', { includeHiddenElements: true });
  expect(listDisplayValues(mapView)).not.toContain('none');
});

test('a map sheet is unmounted under a modal and returns with the map', async () => {
  await renderApp();
  await sendMapEvent('onTap', { lat: 47.61, lon: -122.3 });
  await pressButton('Compass');
  expect(screen.queryByLabelText('Spot details', { includeHiddenElements: true })).toBeNull();
  await pressButton('Close');
  expect(await screen.findByLabelText('Spot details')).toBeOnTheScreen();
});
