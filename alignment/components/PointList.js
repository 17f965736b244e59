import { StyleSheet } from 'react-native';

import ListRow from '../../ui/ListRow.js';
import { colors, sizes } from '../../ui/theme.js';
import { formatPointError } from '../services/alignmentText.js';
import { getPointLabel } from '../services/controlPoints.js';

/** One row per control point, with its error where the analysis has one. */
export default function PointList({ points, analysis, formatters, onPointPress }) {
  const { errorsM, mismatchIndex } = analysis;
  return points.map(({ accuracyM }, index) => (
    <ListRow
      key={index}
      title={`Point ${getPointLabel(index)}`}
      subtitle={accuracyM > 0 ? `GPS ${formatters.formatAccuracy(accuracyM)}` : undefined}
      value={errorsM && `${formatPointError(errorsM[index], formatters.formatLength)} off`}
      valueColor={index === mismatchIndex ? colors.warning : colors.textMuted}
      onPress={() => onPointPress(index)}
      style={styles.row}
    />
  ));
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: 6 },
});
