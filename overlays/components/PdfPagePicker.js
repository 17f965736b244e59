import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import TextField from '../../ui/TextField.js';
import { colors, radii, spacing } from '../../ui/theme.js';
import PdfPageCell, { CELL_HEIGHT } from './PdfPageCell.js';

// With fewer pages, scrolling is quicker than typing.
const MIN_PAGE_COUNT_FOR_FILTER = 13;

// Without it, the list cannot scroll past the rows that it has measured.
function getRowLayout(_, rowIndex) {
  return { index: rowIndex, length: CELL_HEIGHT, offset: rowIndex * CELL_HEIGHT };
}

/** Calls `onClose` with `{ pageNumber }`, with `{ error }`, or with null when cancelled. */
export default function PdfPagePicker({ name, pageCount, loadThumbnail, onClose }) {
  const [filterText, setFilterText] = useState('');
  const pageNumbers = useMemo(
    () =>
      Array.from({ length: pageCount }, (_, index) => index + 1).filter((pageNumber) =>
        String(pageNumber).startsWith(filterText.trim()),
      ),
    [pageCount, filterText],
  );

  function renderPage({ item: pageNumber }) {
    return (
      <PdfPageCell
        pageNumber={pageNumber}
        loadThumbnail={loadThumbnail}
        onPress={() => onClose({ pageNumber })}
        onRendererError={(error) => onClose({ error })}
      />
    );
  }

  const hasFilter = pageCount >= MIN_PAGE_COUNT_FOR_FILTER;
  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Choose a page"
      style={[styles.card, hasFilter && styles.fullHeight]}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="section">
          Choose a page
        </AppText>
        <AppText variant="label" color={colors.textMuted} numberOfLines={1}>
          {`${pageCount} pages · ${name}`}
        </AppText>
        {hasFilter && (
          <TextField
            label="Page number"
            placeholder={`1 to ${pageCount}`}
            inputMode="numeric"
            value={filterText}
            error={pageNumbers.length === 0 ? `Enter a number from 1 to ${pageCount}.` : null}
            onChangeText={setFilterText}
            style={styles.filter}
          />
        )}
      </View>
      <FlatList
        data={pageNumbers}
        numColumns={2}
        keyExtractor={String}
        renderItem={renderPage}
        getItemLayout={getRowLayout}
        // Each mounted cell costs one render in pdf.js, and the first batch is never unmounted.
        initialNumToRender={3}
        windowSize={2}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.grid}
      />
      <Button label="Cancel" variant="link" onPress={() => onClose(null)} style={styles.cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '100%',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
  },
  fullHeight: { flex: 1 },
  header: { padding: spacing.page, paddingBottom: spacing.small, gap: 4 },
  filter: { marginTop: spacing.small },
  grid: { paddingHorizontal: spacing.page - 6 },
  cancel: { margin: 4 },
});
