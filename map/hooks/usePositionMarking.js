import { useNavigation } from '@react-navigation/native';

/** The function opens Waypoint Edit at the position that `readPosition` resolves to, if any. */
export function usePositionMarking(readPosition) {
  const navigation = useNavigation();
  return async function markPosition() {
    const position = await readPosition();
    if (!position) return;
    const { lat, lon, accuracyM } = position;
    navigation.navigate('WaypointEdit', { coordinate: { lat, lon }, accuracyM });
  };
}
