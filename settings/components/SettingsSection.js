import { StyleSheet, View } from 'react-native';

import AppText from '../../ui/AppText.js';
import { spacing } from '../../ui/theme.js';

export default function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: spacing.large },
  title: { paddingHorizontal: spacing.page, paddingVertical: spacing.small },
});
