import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../storage/useFormatters.js';
import AppText from '../../ui/AppText.js';
import Chip from '../../ui/Chip.js';
import { colors, spacing } from '../../ui/theme.js';
import { useTextWidth } from '../../ui/useTextWidth.js';
import { createPositionValues } from '../services/waypointForm.js';
import NotationField from './NotationField.js';

// The short longitude keeps the placeholder within a half-width field.
const EXAMPLE_POSITION = { lat: 47.6205, lon: -2.3493 };
const FIELD_LABELS = { latText: 'Latitude', lonText: 'Longitude' };
const GRID_LABELS = { utm: 'UTM coordinates', mgrs: 'MGRS reference' };
// The longest value, such as 122°20'57.5"W, fits half of a narrower screen only in decimal degrees.
const MIN_TWO_COLUMN_WIDTHS = { decimal: 300, degreesMinutes: 350, degreesMinutesSeconds: 350 };

/** The coordinate fields of `form`, the result of `useWaypointForm`, and the ways to fill them. */
export default function PositionFields({ form, onUsePosition, onPaste }) {
  const { coordinateFormat, values, errors, accuracyM } = form;
  const { formatAccuracy } = useFormatters();
  const hasColumns = useTextWidth() >= MIN_TWO_COLUMN_WIDTHS[coordinateFormat];
  const examples = createPositionValues(EXAMPLE_POSITION, coordinateFormat).texts;

  return (
    <View style={styles.section}>
      <View style={[styles.fields, hasColumns && styles.columns]}>
        {Object.entries(values.texts).map(([name, text]) => (
          <NotationField
            key={name}
            ref={form.registerInput(name)}
            label={FIELD_LABELS[name] ?? GRID_LABELS[coordinateFormat]}
            placeholder={`e.g. ${examples[name]}`}
            value={text}
            error={errors[name]}
            onChangeText={(nextText) => form.setPositionText(name, nextText)}
            onBlur={() => form.finishPositionText(name)}
            style={hasColumns && styles.column}
          />
        ))}
      </View>
      <View style={styles.sources}>
        <Chip icon="locate-outline" label="My position" onPress={onUsePosition} />
        <Chip
          icon="clipboard-outline"
          label="Paste"
          accessibilityLabel="Paste coordinates"
          onPress={onPaste}
        />
        {accuracyM !== null && (
          <AppText variant="label" color={colors.textMuted} isTabular>
            {`GPS ${formatAccuracy(accuracyM)}`}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6, marginBottom: -4 },
  fields: { gap: spacing.medium },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  sources: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
});
