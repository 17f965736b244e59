// Plain values only: the map page and the build scripts import this module too.

export const colors = {
  page: '#101014',
  inset: '#0D0F14',
  card: '#1A1C22',
  border: '#23262F',
  track: '#3A3F4B',
  text: '#FFFFFF',
  textMuted: '#A8A8B3',
  primary: '#2563EB',
  link: '#60A5FA',
  selected: '#0E1B2E',
  destructive: '#EF4444',
  destructiveFill: '#DC2626',
  error: '#F87171',
  errorSurface: '#331518',
  success: '#34D399',
  successSurface: '#0F2D1B',
  warning: '#FBBF24',
  warningSurface: '#33260A',
  scrim: 'rgba(0, 0, 0, 0.6)',
  transparent: 'transparent',
};

/** Colours of everything that is drawn on or above the map. */
export const mapColors = {
  background: '#E8E6E1',
  surface: '#FFFFFF',
  surfaceTranslucent: 'rgba(255, 255, 255, 0.82)',
  text: '#111111',
  textMuted: '#666666',
  secondary: '#F0F0F0',
  track: '#D9D9DE',
  noticeSurface: '#FFF8E1',
  noticeBorder: '#FF9800',
  noticeText: '#333333',
  position: '#1E88E5',
  positionStale: '#8A8F98',
  temporaryMarker: '#DC3545',
  warningMarker: '#B45309',
  shadow: 'rgba(0, 0, 0, 0.25)',
  paper: '#FFFFFF',
};

/** Waypoint symbols. `icon` is an Ionicons name. */
export const symbolStyles = {
  pin: { label: 'Pin', icon: 'location', color: '#FFC107' },
  cache: { label: 'Cache', icon: 'cube', color: '#34D399' },
  parking: { label: 'Parking', icon: 'car', color: '#60A5FA' },
  flag: { label: 'Flag', icon: 'flag', color: '#F87171' },
  fish: { label: 'Fish', icon: 'fish', color: '#22D3EE' },
  hole: { label: 'Hole', icon: 'golf', color: '#C4B5FD' },
};

// Android selects a bundled weight by family name, so no style sets fontWeight.
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

export const typography = {
  display: { fontFamily: fonts.extrabold, fontSize: 64, lineHeight: 72 },
  value: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.extrabold, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  chip: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
};

// The largest factor of the system's text size that is applied.
export const MAX_FONT_SCALE = 1.6;

export const radii = { control: 10, card: 12, sheet: 16, chip: 20 };

export const spacing = { page: 16, mapEdge: 12, small: 8, medium: 12, large: 24 };

export const sizes = { touchTarget: 44, button: 48, tabBar: 56 };

export const mapShadow = { boxShadow: `0 2px 8px ${mapColors.shadow}` };

/** Status styles on dark surfaces. `icon` is an Ionicons name. */
export const toneStyles = {
  info: { color: colors.link, surface: colors.selected, icon: 'information-circle' },
  success: { color: colors.success, surface: colors.successSurface, icon: 'checkmark-circle' },
  warning: { color: colors.warning, surface: colors.warningSurface, icon: 'alert-circle' },
  error: { color: colors.error, surface: colors.errorSurface, icon: 'alert-circle' },
};
