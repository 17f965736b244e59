import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../ui/AppText.js';
import Notice from '../../ui/Notice.js';
import { colors, spacing } from '../../ui/theme.js';
import { MIN_PLACE_QUERY_LENGTH } from '../services/gazetteer.js';

const INSTRUCTIONS = {
  title: 'Search works offline',
  message:
    'Type a town, a national park or a peak, one of your waypoints, or coordinates such as\nN 47° 37.230 W 122° 20.958',
};

function describeNoResults(coordinateError) {
  if (coordinateError) return { title: 'Check the coordinates', message: coordinateError };
  return {
    title: 'Nothing found',
    message: 'Check the spelling, or try the nearest town. Streets and addresses aren’t included.',
  };
}

/** What follows the result rows: a failure, a spinner, instructions, or why there are no rows. */
export default function PlaceSearchStatus({ query, search, hasResults }) {
  const isQueryTooShort = query.length < MIN_PLACE_QUERY_LENGTH;
  if (search.isUnavailable) {
    return (
      <Notice
        title="Search unavailable"
        message="The list of places didn’t load. You can still find waypoints and coordinates."
        actionLabel="Try again"
        onAction={search.retryPlaceSearch}
        style={styles.notice}
      />
    );
  }
  if (search.isPending && search.places.length === 0) {
    return <ActivityIndicator aria-label="Searching" color={colors.link} style={styles.status} />;
  }
  if (hasResults && !isQueryTooShort) return null;

  const { title, message } = isQueryTooShort
    ? INSTRUCTIONS
    : describeNoResults(search.coordinateError);
  return (
    <View aria-live="polite" style={styles.status}>
      <AppText variant="rowTitle" isCentered>
        {title}
      </AppText>
      <AppText color={colors.textMuted} isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.page },
  status: { padding: spacing.large, gap: spacing.small },
});
