import { useImperativeHandle } from 'react';
import { View } from 'react-native';

const DEFAULT_ZOOM = 16;

function computeRequestedCamera({ mode, cameraRequest, azimuthDeg = 0 }) {
  const origin = mode === 'image' ? { imgX: 0, imgY: 0 } : { lat: 0, lon: 0 };
  const { fitPoints = [origin], center = fitPoints[0], zoom = DEFAULT_ZOOM } = cameraRequest ?? {};
  return { center, zoom, azimuthDeg, viewportCorners: [center, center, center, center] };
}

/**
 * Draws nothing and is always at the requested camera. A test finds it by its label, reads
 * `props.mapProps`, and sends events with `fireEvent(element, 'tap', point)`.
 *
 * @param {import('../../map/mapViewTypes.js').MapViewProps} props
 */
export default function FakeMapView({ ref, accessibilityLabel, style, ...mapProps }) {
  useImperativeHandle(ref, () => ({ getCamera: async () => computeRequestedCamera(mapProps) }));
  return <View accessibilityLabel={accessibilityLabel} style={style} mapProps={mapProps} />;
}
