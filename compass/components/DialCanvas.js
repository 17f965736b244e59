import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

/** The dial's rim, in the canvas's units. The margin beyond it holds the index and target marks. */
export const DIAL_RADIUS = 178;
const CANVAS_RADIUS = 195;
const VIEW_BOX = `${-CANVAS_RADIUS} ${-CANVAS_RADIUS} ${2 * CANVAS_RADIUS} ${2 * CANVAS_RADIUS}`;

/** A drawing that fills its square parent, with the origin at the centre. */
export default function DialCanvas({ children }) {
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}
