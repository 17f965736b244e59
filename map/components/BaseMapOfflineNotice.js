import MapNotice from '../../ui/MapNotice.js';
import { useBaseMapOffline, useTileStorageFailure } from '../hooks/useBaseMapOffline.js';

/** Says why base tiles are missing. */
export default function BaseMapOfflineNotice({ style }) {
  const isOffline = useBaseMapOffline();
  const hasStorageFailure = useTileStorageFailure();
  if (isOffline) {
    return <MapNotice icon="cloud-offline-outline" title="Base map offline" style={style} />;
  }
  if (!hasStorageFailure) return null;
  return (
    <MapNotice
      icon="warning-outline"
      title="No space for the base map"
      message="Free some storage on this phone."
      style={style}
    />
  );
}
