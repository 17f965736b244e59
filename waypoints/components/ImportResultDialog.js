import { StyleSheet, View } from 'react-native';

import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import DialogCard from '../../ui/dialogs/DialogCard.js';
import Icon from '../../ui/Icon.js';
import { colors, spacing } from '../../ui/theme.js';
import { describeImportResult } from '../services/importResultText.js';

/** `onClose` receives 'showOnMap', 'moveToGroup' or nothing. */
export default function ImportResultDialog({ result, fileName, onClose }) {
  const { title, tone, details } = describeImportResult(result);
  const actions =
    result.importedCount === 0 ? (
      <Button label="OK" onPress={() => onClose()} />
    ) : (
      <>
        <Button label="Show on map" icon="map-outline" onPress={() => onClose('showOnMap')} />
        <Button
          label="Move to group"
          icon="folder-outline"
          variant="selected"
          onPress={() => onClose('moveToGroup')}
        />
        <Button label="Done" variant="link" onPress={() => onClose()} />
      </>
    );

  return (
    <DialogCard tone={tone} title={title} actions={actions}>
      <AppText variant="label" color={colors.textMuted} numberOfLines={1} ellipsizeMode="middle">
        {fileName}
      </AppText>
      {details.map(({ icon, text }) => (
        <View key={text} style={styles.detail}>
          <Icon name={icon} size={18} color={colors.textMuted} style={styles.icon} />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', gap: spacing.small },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
