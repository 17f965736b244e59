import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import AppText from '../../ui/AppText.js';
import PressableSurface from '../../ui/PressableSurface.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import { PageError } from '../pdf/rendererConnection.js';

export const CELL_HEIGHT = 184;

function PagePreview({ uri, hasFailed }) {
  if (uri) return <Image aria-hidden source={{ uri }} resizeMode="contain" style={styles.image} />;
  if (!hasFailed) return <ActivityIndicator color={colors.textMuted} />;
  return (
    <AppText variant="label" color={colors.textMuted} isCentered>
      No preview
    </AppText>
  );
}

/** `onRendererError` receives a failure that concerns the whole document, not just this page. */
export default function PdfPageCell({ pageNumber, loadThumbnail, onPress, onRendererError }) {
  const [preview, setPreview] = useState({});

  const handleError = useEffectEvent((error) => {
    if (error instanceof PageError) setPreview({ hasFailed: true });
    else onRendererError(error);
  });

  useEffect(() => {
    const controller = new AbortController();
    loadThumbnail(pageNumber, controller.signal).then(
      (uri) => setPreview({ uri }),
      (error) => handleError(error),
    );
    return () => controller.abort();
  }, [loadThumbnail, pageNumber]);

  const label = `Page ${pageNumber}`;
  return (
    <PressableSurface label={label} onPress={onPress} style={styles.cell}>
      <View style={styles.frame}>
        <PagePreview {...preview} />
      </View>
      <AppText variant="chip" isCentered isTabular>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  cell: { width: '50%', height: CELL_HEIGHT, padding: 6, gap: 6 },
  frame: {
    flex: 1,
    padding: spacing.small,
    justifyContent: 'center',
    backgroundColor: colors.inset,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  image: { flex: 1 },
});
