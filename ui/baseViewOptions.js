export const BASE_VIEW_OPTIONS = [
  { value: 'road', label: 'Road', subtitle: 'Streets, paths and names', icon: 'map-outline' },
  { value: 'satellite', label: 'Satellite', subtitle: 'Seen from above', icon: 'earth-outline' },
  { value: 'terrain', label: 'Terrain', subtitle: 'Contours and hills', icon: 'triangle-outline' },
  { value: 'hybrid', label: 'Hybrid', subtitle: 'Satellite with roads', icon: 'layers-outline' },
];
