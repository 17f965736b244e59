import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import AppText from '../AppText.js';
import Button from '../Button.js';
import ProgressBar from '../ProgressBar.js';
import { colors, spacing } from '../theme.js';
import DialogCard from './DialogCard.js';

export default function ProgressDialog({ title, message, progressStore, onCancel }) {
  const { percent, isCancelling } = useStore(progressStore);
  return (
    <DialogCard
      title={title}
      message={message}
      actions={
        onCancel && (
          <Button label="Cancel" variant="link" isDisabled={isCancelling} onPress={onCancel} />
        )
      }
    >
      <View style={styles.progress}>
        <ProgressBar label={title} fraction={percent / 100} />
        <AppText variant="label" color={colors.textMuted} isTabular>
          {isCancelling ? 'Cancelling…' : `${percent}%`}
        </AppText>
      </View>
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.small, gap: spacing.small },
});
