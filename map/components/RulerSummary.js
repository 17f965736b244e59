import { StyleSheet } from 'react-native';

import { useFormatters } from '../../storage/useFormatters.js';
import AppText from '../../ui/AppText.js';
import { mapColors } from '../../ui/theme.js';

const INSTRUCTIONS = [
  { title: 'Ruler and area', detail: 'Tap the map or a pin to set the first point.' },
  { title: 'Ruler and area', detail: 'Tap the next point. Drag a point to move it.' },
];

function describeRuler({ pointCount, totalM, outline }, { formatLength, formatArea }) {
  if (pointCount < INSTRUCTIONS.length) return INSTRUCTIONS[pointCount];
  const lengthText = formatLength(totalM);
  if (!outline) return { value: lengthText, detail: `Total length · ${pointCount} points` };
  if (outline.isSelfCrossing) {
    return {
      title: 'The outline crosses itself',
      detail: `Perimeter ${lengthText} · Drag a point for an area`,
      color: mapColors.warningMarker,
    };
  }
  return { value: formatArea(outline.areaM2), detail: `Area · Perimeter ${lengthText}` };
}

/** `outline` is the result of measureOutline, or null while the shape is open. */
export default function RulerSummary(props) {
  const { title, value, detail, color = mapColors.text } = describeRuler(props, useFormatters());
  return (
    <>
      <AppText
        aria-live="polite"
        variant={value ? 'value' : 'section'}
        color={color}
        isTabular
        style={!value && styles.title}
      >
        {value ?? title}
      </AppText>
      <AppText variant="label" color={mapColors.textMuted} isTabular>
        {detail}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as a value, so that the sheet keeps its height when a title replaces one.
  title: { paddingVertical: 5 },
});
