import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../ui/AppText.js';
import { formatOpacity } from '../../ui/formatOpacity.js';
import OpacitySlider from '../../ui/OpacitySlider.js';
import { colors, spacing } from '../../ui/theme.js';

/** Shows the dragged value at once and stores only the last one. */
export default function OverlayOpacityRow({ overlay, onCommit, style }) {
  const [draggedOpacity, setDraggedOpacity] = useState(null);
  const opacity = draggedOpacity ?? overlay.opacity;

  async function handleCommit(finalOpacity) {
    try {
      await onCommit(finalOpacity);
    } finally {
      setDraggedOpacity(null);
    }
  }

  return (
    <View style={[styles.row, style]}>
      <OpacitySlider
        label={`Opacity of ${overlay.name}`}
        value={opacity}
        onChange={setDraggedOpacity}
        onCommit={handleCommit}
        style={styles.slider}
      />
      <AppText variant="label" color={colors.textMuted} isTabular style={styles.percent}>
        {formatOpacity(opacity)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  slider: { flex: 1 },
  percent: { minWidth: 38, textAlign: 'right' },
});
