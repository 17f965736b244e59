import { useState } from 'react';

import { useLocationStatus, usePosition } from '../../location/locationHooks.js';
import { useRecordStore, useSetting } from '../../storage/recordHooks.js';
import { findWaypoint } from '../../storage/recordQueries.js';
import { useFormatters } from '../../storage/useFormatters.js';
import { readProjectionForm } from '../services/projectionForm.js';
import { hasSameValues, proposeName } from '../services/waypointForm.js';
import { useFieldErrors } from './useFieldErrors.js';

/** The state of "Project a waypoint". A null `originWaypoint` means the live position. */
export function useProjectionForm(originWaypointId) {
  const { getState } = useRecordStore();
  const units = useSetting('units');
  const { convertToTrueBearing } = useFormatters();
  const position = usePosition();
  const isPositionPrecise = useLocationStatus() === 'ready';
  const [originWaypoint, setOriginWaypoint] = useState(() =>
    findWaypoint(getState(), originWaypointId),
  );
  const [initialValues] = useState(() => ({
    name: proposeName(getState().waypoints),
    distanceText: '',
    bearingText: '',
  }));
  const [values, setValues] = useState(initialValues);

  const origin = originWaypoint ?? (isPositionPrecise ? position : null);
  const { projection, errors } = readProjectionForm(values, {
    origin,
    units,
    convertToTrueBearing,
  });
  const fieldErrors = useFieldErrors(errors);

  return {
    originWaypoint,
    origin,
    projection,
    hasChanges: !hasSameValues(values, initialValues),
    originError: fieldErrors.errors.origin,
    setOriginWaypoint,
    findFocusedInput: fieldErrors.findFocusedInput,

    /** Returns the props of the text field `name`. */
    bindField: (name) => ({
      ref: fieldErrors.registerInput(name),
      value: values[name],
      error: fieldErrors.errors[name],
      onChangeText: (text) => setValues((current) => ({ ...current, [name]: text })),
      onBlur() {
        if (values[name] !== '') fieldErrors.revealError(name);
      },
    }),

    /** Returns the name and the coordinate, or shows the errors and returns null. */
    submitForm() {
      if (projection && !errors.name) return { name: values.name.trim(), ...projection.coordinate };
      fieldErrors.revealAllErrors();
      return null;
    },
  };
}
