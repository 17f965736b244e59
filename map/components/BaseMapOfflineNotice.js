import MapNotice from '../../ui/MapNotice.js';
import { useBaseMapOffline } from '../hooks/useBaseMapOffline.js';

export default function BaseMapOfflineNotice({ style }) {
  const isOffline = useBaseMapOffline();
  if (!isOffline) return null;
  return <MapNotice icon="cloud-offline-outline" title="Base map offline" style={style} />;
}
