import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOverlayImage } from '../../storage/overlayImageState.js';
import AppText from '../../ui/AppText.js';
import StatusBadge from '../../ui/StatusBadge.js';
import Button from '../../ui/Button.js';
import IconButton from '../../ui/IconButton.js';
import OverlayThumbnail, { THUMBNAIL_SIDE } from '../../ui/OverlayThumbnail.js';
import PressableSurface from '../../ui/PressableSurface.js';
import { colors, spacing } from '../../ui/theme.js';
import { isImageUsable } from '../services/overlayStatus.js';
import OverlayOpacityRow from './OverlayOpacityRow.js';
import OverlayStatusText from './OverlayStatusText.js';

function MainControl({ overlay, actions }) {
  const { name, visible } = overlay;
  if (overlay.state === 'unaligned') {
    return (
      <Button
        variant="selected"
        isCompact
        label="Align"
        accessibilityLabel={`Align ${name}`}
        onPress={() => actions.openAlign(overlay)}
      />
    );
  }
  return (
    <IconButton
      icon={visible ? 'eye' : 'eye-off-outline'}
      color={visible ? colors.text : colors.textMuted}
      size={22}
      label={`${visible ? 'Hide' : 'Show'} ${name}`}
      onPress={() => actions.setVisible(overlay, !visible)}
    />
  );
}

/** @param {{ actions: ReturnType<import('../hooks/useOverlayActions.js').useOverlayActions> }} props */
function OverlayRow({ overlay, actions }) {
  const image = useOverlayImage(overlay.id);
  const isAligned = overlay.state === 'aligned';
  const isUsable = isImageUsable(image);
  const hasSlider = isUsable && isAligned && overlay.visible;

  return (
    <View role="listitem" style={[styles.row, hasSlider && styles.rowWithSlider]}>
      <View style={styles.main}>
        {/* Without a label, a screen reader reads the name, the state and the status. */}
        <PressableSurface onPress={() => actions.openOverlay(overlay)} style={styles.summary}>
          <OverlayThumbnail image={image} />
          <View style={styles.text}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {overlay.name}
            </AppText>
            <View style={styles.status}>
              <StatusBadge
                label={isAligned ? 'Aligned' : 'Unaligned'}
                tone={isAligned ? 'success' : 'warning'}
              />
              <OverlayStatusText overlay={overlay} image={image} />
            </View>
          </View>
        </PressableSurface>
        {isUsable && <MainControl overlay={overlay} actions={actions} />}
        <IconButton
          icon="ellipsis-vertical"
          color={colors.textMuted}
          size={20}
          label={`Actions for ${overlay.name}`}
          onPress={() => actions.chooseAction(overlay)}
        />
      </View>
      {hasSlider && (
        <OverlayOpacityRow
          overlay={overlay}
          onCommit={(opacity) => actions.setOpacity(overlay, opacity)}
          style={styles.opacity}
        />
      )}
    </View>
  );
}

export default memo(OverlayRow);

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.medium,
    paddingLeft: spacing.page,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  rowWithSlider: { paddingBottom: 4 },
  main: { paddingRight: 4, flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    paddingRight: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
  },
  text: { flex: 1, gap: 4 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    rowGap: 2,
  },
  opacity: { marginLeft: THUMBNAIL_SIDE + spacing.medium, marginRight: spacing.page },
});
