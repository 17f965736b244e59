import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import AlignModal from '../alignment/AlignModal.js';
import CorrectAlignmentModal from '../alignment/CorrectAlignmentModal.js';
import CropModal from '../alignment/CropModal.js';
import BackupModal from '../backup/BackupModal.js';
import CompassModal from '../compass/CompassModal.js';
import HelpModal from '../help/HelpModal.js';
import AboutModal from '../settings/AboutModal.js';
import SettingsModal from '../settings/SettingsModal.js';
import { useStorageAlert } from '../storage/useStorageAlert.js';
import ScreenDialogHost from '../ui/dialogs/ScreenDialogHost.js';
import { FileRouterContext } from '../ui/FileRouterContext.js';
import { colors } from '../ui/theme.js';
import ProjectWaypointModal from '../waypoints/ProjectWaypointModal.js';
import WaypointEditModal from '../waypoints/WaypointEditModal.js';
import ErrorBoundary from './ErrorBoundary.js';
import TabNavigator from './TabNavigator.js';
import { useFileRouting } from './useFileRouting.js';

const Stack = createNativeStackNavigator();

const MODALS = {
  Align: AlignModal,
  Crop: CropModal,
  CorrectAlignment: CorrectAlignmentModal,
  WaypointEdit: WaypointEditModal,
  ProjectWaypoint: ProjectWaypointModal,
  Compass: CompassModal,
  Backup: BackupModal,
  Settings: SettingsModal,
  About: AboutModal,
  Help: HelpModal,
};

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.primary,
    background: colors.page,
    card: colors.inset,
    text: colors.text,
    border: colors.border,
  },
};

function renderScreenLayout({ children }) {
  return <ScreenDialogHost>{children}</ScreenDialogHost>;
}

function renderModalLayout({ navigation, children }) {
  return (
    <ScreenDialogHost>
      <ErrorBoundary retryLabel="Go back" onRetry={() => navigation.goBack()}>
        {children}
      </ErrorBoundary>
    </ScreenDialogHost>
  );
}

export default function RootNavigator() {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const routeFile = useFileRouting(navigationRef, isReady);
  useStorageAlert(navigationRef, isReady);

  return (
    <FileRouterContext value={routeFile}>
      <NavigationContainer
        ref={navigationRef}
        theme={NAVIGATION_THEME}
        onReady={() => setIsReady(true)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} layout={renderScreenLayout} />
          <Stack.Group
            screenOptions={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
            screenLayout={renderModalLayout}
          >
            {Object.entries(MODALS).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </FileRouterContext>
  );
}
