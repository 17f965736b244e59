/** `page` is the name of a file in pages/. */
export const HELP_TOPICS = [
  {
    page: 'map',
    icon: 'map-outline',
    title: 'The map',
    subtitle: 'Your position, measuring and going offline',
  },
  {
    page: 'import',
    icon: 'download-outline',
    title: 'Importing',
    subtitle: 'Pictures, PDFs, KMZs and geocache lists',
  },
  {
    page: 'alignment',
    icon: 'layers-outline',
    title: 'Aligning',
    subtitle: 'Placing your picture on the map',
  },
  {
    page: 'waypoints',
    icon: 'location-outline',
    title: 'Waypoints',
    subtitle: 'Marking, typing and sharing spots',
  },
  {
    page: 'compass',
    icon: 'compass-outline',
    title: 'The compass',
    subtitle: 'Following the arrow, and calibrating',
  },
  {
    page: 'tools',
    icon: 'construct-outline',
    title: 'Field tools',
    subtitle: 'Ruler, area, projection and averaging',
  },
  {
    page: 'backup',
    icon: 'archive-outline',
    title: 'Backups',
    subtitle: 'Saving, restoring and sharing your data',
  },
];
