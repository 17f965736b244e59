import { useState } from 'react';
import { ScrollView } from 'react-native';

import ListRow from '../ui/ListRow.js';
import ModalScreen from '../ui/ModalScreen.js';
import SettingsSection from './components/SettingsSection.js';
import BaseMapSettings from './containers/BaseMapSettings.js';
import DataSettings from './containers/DataSettings.js';
import MeasurementSettings from './containers/MeasurementSettings.js';

export default function SettingsModal({ navigation }) {
  // A new key makes BaseMapSettings measure the tile cache again.
  const [deletionCount, setDeletionCount] = useState(0);
  return (
    <ModalScreen title="Settings">
      <ScrollView>
        <MeasurementSettings />
        <BaseMapSettings key={deletionCount} />
        <DataSettings onDataDeleted={() => setDeletionCount(deletionCount + 1)} />
        <SettingsSection title="Groundsheet">
          <ListRow
            icon="help-circle-outline"
            title="Help"
            onPress={() => navigation.navigate('Help')}
          />
          <ListRow
            icon="information-circle-outline"
            title="About"
            subtitle="Privacy and credits"
            onPress={() => navigation.navigate('About')}
          />
        </SettingsSection>
      </ScrollView>
    </ModalScreen>
  );
}
