import { formatCount } from './countText.js';

const SKIP_REASON_TEXTS = {
  malformed: 'damaged or incomplete',
  tooLarge: 'too large to read',
  missingCoordinates: 'no coordinates',
  invalidCoordinates: 'coordinates are not valid',
  unknownPosition: 'position not known yet (0, 0)',
};

function describeMatches({ updatedCount, duplicateCount }) {
  return [
    updatedCount > 0 && {
      icon: 'refresh',
      text: `${formatCount(updatedCount)} of those updated a saved waypoint with the same code`,
    },
    duplicateCount > 0 && {
      icon: 'copy-outline',
      text: `${formatCount(duplicateCount)} of those ${duplicateCount === 1 ? 'was' : 'were'} already saved`,
    },
  ];
}

function describeProblems({ skipCounts, isTruncated, garbledCount }) {
  return [
    ...Object.entries(skipCounts).map(([reason, count]) => ({
      icon: 'remove-circle-outline',
      text: `${formatCount(count)} skipped: ${SKIP_REASON_TEXTS[reason]}`,
    })),
    isTruncated && {
      icon: 'warning-outline',
      text: 'The file ends early, so waypoints may be missing. Download or copy it again.',
    },
    garbledCount > 0 && {
      icon: 'warning-outline',
      text: `Some letters in ${formatCount(garbledCount)} could not be read. Save the file as UTF-8 and import it again.`,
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
    title: `${formatCount(importedCount)} imported, ${formatCount(skippedCount)} skipped`,
    tone: hasFailed ? 'warning' : 'success',
    details: [...describeMatches(result).filter(Boolean), ...problems],
  };
}
