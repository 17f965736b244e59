/**
 * What to tell the user in each status except 'ready'. `advice` fits a notice and `explanation` a
 * dialog. `actionLabel` is absent where only waiting helps. `icon` is an Ionicons name.
 */
export const LOCATION_STATUS_TEXT = {
  undetermined: {
    icon: 'location-outline',
    title: 'See where you are',
    advice: 'Allow location to get distances and directions.',
    actionLabel: 'Allow',
  },
  denied: {
    icon: 'lock-closed-outline',
    title: 'Location access is off',
    advice: 'Allow location for Groundsheet in Settings.',
    explanation:
      'To see where you are, open Settings, choose Location and allow it while using the app. Your position stays on this phone, and the map works without it.',
    actionLabel: 'Open settings',
  },
  serviceOff: {
    icon: 'power-outline',
    title: 'Location is switched off',
    advice: 'Switch on location in your phone’s settings.',
    explanation:
      'Location is off for the whole phone. Switch it on in Settings. On an iPhone it is under Privacy & Security, Location Services.',
    actionLabel: 'Open settings',
  },
  approximate: {
    icon: 'disc-outline',
    title: 'Approximate location only',
    advice: 'Turn on precise location in Settings.',
    explanation:
      'Groundsheet only knows where you are to within a few kilometres. Open Settings, choose Location and turn on precise location.',
    actionLabel: 'Open settings',
  },
  searching: {
    icon: 'locate-outline',
    title: 'Searching for GPS',
    advice: 'It is quickest under open sky.',
    explanation: 'The first position can take a minute. It is quickest outdoors, under open sky.',
  },
  stale: {
    icon: 'time-outline',
    title: 'GPS signal lost',
    advice: 'Using your last position. Move to open sky.',
    explanation:
      'Your last known position is shown until the signal returns. Move away from buildings, cliffs and dense trees.',
  },
};
