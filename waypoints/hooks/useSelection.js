import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useBackHandler } from '../../ui/useBackHandler.js';

/** `selectedIds` is a Set in selection mode and null outside it. Leaving the screen ends the mode. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState(null);
  const endSelection = useCallback(() => setSelectedIds(null), []);

  const toggleSelected = useCallback(
    (id) =>
      setSelectedIds((ids) => {
        const nextIds = new Set(ids);
        if (nextIds.has(id)) nextIds.delete(id);
        else nextIds.add(id);
        return nextIds;
      }),
    [],
  );

  function addToSelection(waypoints) {
    const nextIds = new Set(selectedIds);
    for (const { id } of waypoints) nextIds.add(id);
    setSelectedIds(nextIds);
  }

  useBackHandler(selectedIds !== null, endSelection);
  // The returned function is the cleanup, which runs when the screen loses focus.
  useFocusEffect(useCallback(() => endSelection, [endSelection]));

  return {
    selectedIds,
    toggleSelected,
    endSelection,
    addToSelection,
    startSelection: () => setSelectedIds(new Set()),
  };
}
