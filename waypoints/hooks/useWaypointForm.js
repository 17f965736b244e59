import { useState } from 'react';

import { useRecordStore } from '../../storage/recordHooks.js';
import {
  createFormValues,
  createPositionValues,
  hasSameValues,
  parseWholePosition,
  proposeName,
  readForm,
} from '../services/waypointForm.js';
import { useFieldErrors } from './useFieldErrors.js';

// Typing adds one character at a time.
const MIN_PASTE_LENGTH = 4;

function createInitialState({ waypoints, settings: { coordinateFormat } }, waypoint, params) {
  if (waypoint) {
    return {
      coordinateFormat,
      initialValues: createFormValues(waypoint, waypoint, coordinateFormat),
    };
  }
  const { coordinate, accuracyM, name, group } = params;
  const initialValues = createFormValues(
    { name: name ?? proposeName(waypoints), group: group ?? undefined },
    coordinate && { ...coordinate, accuracyM },
    coordinateFormat,
  );
  return { coordinateFormat, initialValues };
}

/** The state of Waypoint Edit, filled from `waypoint`, or from the route's `params` without one. */
export function useWaypointForm(waypoint, params) {
  const recordStore = useRecordStore();
  const [{ coordinateFormat, initialValues }] = useState(() =>
    createInitialState(recordStore.getState(), waypoint, params),
  );
  const [values, setValues] = useState(initialValues);
  const { fields, position, errors: allErrors } = readForm(values, coordinateFormat);
  const { errors, revealError, revealAllErrors, ...inputAccess } = useFieldErrors(allErrors);

  const updateValues = (changes) => setValues((current) => ({ ...current, ...changes }));
  const setPosition = (value) => updateValues(createPositionValues(value, coordinateFormat));

  function setText(name, text) {
    updateValues({ [name]: text });
    revealError(name);
  }

  function setPositionText(name, text) {
    const isPaste = text.length - values.texts[name].length >= MIN_PASTE_LENGTH;
    const pastedPosition = isPaste && parseWholePosition(text);
    if (pastedPosition) setPosition(pastedPosition);
    else updateValues({ texts: { ...values.texts, [name]: text } });
  }

  function finishPositionText(name) {
    const text = values.texts[name];
    const typedPosition = name !== 'gridText' && parseWholePosition(text);
    if (typedPosition) setPosition(typedPosition);
    else if (text !== '') revealError(name);
  }

  /** Returns the record's fields, or shows the errors and returns null. */
  function submitForm() {
    if (!fields) revealAllErrors();
    return fields;
  }

  return {
    coordinateFormat,
    values,
    errors,
    accuracyM: position.accuracyM ?? null,
    hasChanges: !hasSameValues(values, initialValues),
    ...inputAccess,
    updateValues,
    setText,
    setPosition,
    setPositionText,
    finishPositionText,
    submitForm,
  };
}
