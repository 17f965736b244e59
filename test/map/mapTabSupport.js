import { act, fireEvent, screen } from '@testing-library/react-native';

export function getMapView() {
  return screen.getByLabelText('Map view', { includeHiddenElements: true });
}

export function getMapProps() {
  return getMapView().props.mapProps;
}

export function sendMapEvent(handlerName, ...parameters) {
  return act(async () => getMapProps()[handlerName](...parameters));
}

export async function pressButton(label) {
  const button = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(button));
}
