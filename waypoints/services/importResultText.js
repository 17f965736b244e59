import { formatCount } from '../../formats/countText.js';

const SKIP_REASON_TEXTS = {
  malformed: 'damaged or incomplete',
  tooLarge: 'too large to read',
  missingCoordinates: 'no coordinates',
  invalidCoordinates: 'coordinates are not valid',
  unknownPosition: 'position not known yet (0, 0)',
};

function describeSubset(count, icon, singularText, pluralText) {
  const text = `${count.toLocaleString('en')} of those ${count === 1 ? singularText : pluralText}`;
  return { icon, text };
}

function describeMatches({ updatedCount, duplicateCount }) {
  return [
    updatedCount > 0 && describeSubset(updatedCount, 'refresh', 'was an update', 'were updates'),
    duplicateCount > 0 &&
      describeSubset(duplicateCount, 'copy-outline', 'was already saved', 'were already saved'),
  ].filter(Boolean);
}

function describeProblems({ skipCounts, isTruncated, garbledCount }) {
  return [
    ...Object.entries(skipCounts).map(([reason, count]) => ({
      icon: 'remove-circle-outline',
      text: `${count.toLocaleString('en')} skipped: ${SKIP_REASON_TEXTS[reason]}`,
    })),
    isTruncated && {
      icon: 'warning-outline',
      text: 'The file ends early, so waypoints may be missing. Download or copy it again.',
    },
    garbledCount > 0 && {
      icon: 'warning-outline',
      text: `Some letters in ${formatCount(garbledCount, 'waypoint')} could not be read. Save the file as UTF-8 and import it again.`,
    },
  ].filter(Boolean);
}

/**
 * @param {import('./importWaypointFile.js').ImportResult} result
 * @returns {{ title: string, tone: string, details: Array<{ icon: string, text: string }> }}
 */
export function describeImportResult(result) {
  const { importedCount, skippedCount } = result;
  const problems = describeProblems(result);
  const hasFailed = importedCount === 0 || result.isTruncated;
  return {
    title: `${importedCount.toLocaleString('en')} imported, ${skippedCount.toLocaleString('en')} skipped`,
    tone: hasFailed ? 'warning' : 'success',
    details: [...describeMatches(result), ...problems],
  };
}
