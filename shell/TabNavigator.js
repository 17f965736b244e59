import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import MapTab from '../map/MapTab.js';
import OverlaysTab from '../overlays/OverlaysTab.js';
import Icon from '../ui/Icon.js';
import { colors, fonts, sizes } from '../ui/theme.js';
import WaypointsTab from '../waypoints/WaypointsTab.js';
import ErrorBoundary from './ErrorBoundary.js';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Map', icon: 'map', component: MapTab },
  { name: 'Overlays', icon: 'layers', component: OverlaysTab },
  { name: 'Waypoints', icon: 'location', component: WaypointsTab },
];

function createTabOptions(name, icon) {
  return {
    tabBarAccessibilityLabel: name,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
    ),
  };
}

function renderTabLayout({ children }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

// `detachInactiveScreens` must keep its default, true. With false, an inactive tab gets
// `display: none`, under which iOS deletes the native views and the map page has to load again.
export default function TabNavigator() {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={renderTabLayout}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textMuted,
        // The bar's height is fixed, so larger labels would be clipped.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: sizes.tabBar + insets.bottom },
      }}
    >
      {TABS.map(({ name, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={createTabOptions(name, icon)}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.semibold, fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
});
