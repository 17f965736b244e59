import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { openTab, renderApp } from '../support/renderApp.js';
import { getMapView, pressButton, sendMapEvent } from './mapTabSupport.js';

function listDisplayValues(element) {
  if (!element) return [];
  return [StyleSheet.flatten(element.props.style)?.display, ...listDisplayValues(element.parent)];
}

// iOS deletes the native views below `display: none`, and the map page with them.
test('the map stays in the layout while another tab is open', async () => {
  await renderApp();
  await openTab('Overlays');
  await screen.findByText('Add your first overlay');
  expect(listDisplayValues(getMapView())).not.toContain('none');
});

async function openModalFromSheet() {
  await renderApp();
  await sendMapEvent('onTap', { lat: 47.61, lon: -122.3 });
  await pressButton('Compass');
}

test('a map sheet is unmounted under a modal', async () => {
  await openModalFromSheet();
  expect(screen.queryByLabelText('Spot details', { includeHiddenElements: true })).toBeNull();
});

test('a map sheet returns when the modal closes', async () => {
  await openModalFromSheet();
  await pressButton('Close');
  expect(await screen.findByLabelText('Spot details')).toBeOnTheScreen();
});
