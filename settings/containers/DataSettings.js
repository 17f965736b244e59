import { useNavigation } from '@react-navigation/native';

import { useDrivers } from '../../drivers/DriversContext.js';
import { formatCount } from '../../formats/countText.js';
import { useRecordStore } from '../../storage/recordHooks.js';
import ListRow from '../../ui/ListRow.js';
import { useDialogs } from '../../ui/useDialogs.js';
import SettingsSection from '../components/SettingsSection.js';

export default function DataSettings({ onDataDeleted }) {
  const navigation = useNavigation();
  const { tileCache } = useDrivers();
  const recordStore = useRecordStore();
  const { confirm, runWithProgress, showToast } = useDialogs();

  async function handleDeleteAll() {
    const { overlays, waypoints } = recordStore.getState();
    const isConfirmed = await confirm({
      title: 'Delete all data?',
      message: `This removes ${formatCount(overlays.length, 'overlay')}, ${formatCount(waypoints.length, 'waypoint')}, your settings and the tile cache from this phone. Only a backup can bring them back.`,
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runWithProgress({ title: 'Deleting', isCancellable: false }, async () => {
      await recordStore.deleteAllData();
      // Cached tiles reveal where the user has been.
      await tileCache.clear();
    });
    onDataDeleted();
    showToast({ message: 'All data deleted' });
  }

  return (
    <SettingsSection title="Your data">
      <ListRow
        icon="archive-outline"
        title="Backup and restore"
        subtitle="Everything in one file"
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="trash-outline"
        title="Delete all data"
        isDestructive
        trailing={null}
        onPress={handleDeleteAll}
      />
    </SettingsSection>
  );
}
