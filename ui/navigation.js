import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useDialogStore } from './dialogs/dialogStore.js';

/** Closes every modal and shows the tab named `tabName`. */
export function openTab(navigation, tabName, params) {
  navigation.navigate('Tabs', { screen: tabName, params }, { pop: true });
}

/** Calls `onValue` once for each value delivered in the route parameter `name`, and clears it. */
export function useRouteParam(name, onValue) {
  const navigation = useNavigation();
  const { reportError } = useDialogStore();
  const value = useRoute().params?.[name];

  const consumeValue = useEffectEvent(async () => {
    navigation.setParams({ [name]: undefined });
    try {
      await onValue(value);
    } catch (error) {
      reportError(error);
    }
  });

  useEffect(() => {
    if (value !== undefined) consumeValue();
  }, [value]);
}
