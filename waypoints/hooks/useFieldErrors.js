import { useRef, useState } from 'react';

/**
 * Decides when a form shows its `errors`: a field's after `revealError(name)`, and all of them
 * after `revealAllErrors()`, which also focuses the first invalid field.
 */
export function useFieldErrors(errors) {
  const inputsRef = useRef({});
  const [revealedNames, setRevealedNames] = useState([]);

  function revealAllErrors() {
    const invalidNames = Object.keys(errors).filter((name) => errors[name]);
    setRevealedNames(invalidNames);
    inputsRef.current[invalidNames[0]]?.focus();
  }

  return {
    errors: Object.fromEntries(revealedNames.map((name) => [name, errors[name]])),
    revealError: (name) => setRevealedNames((names) => [...new Set([...names, name])]),
    revealAllErrors,
    findFocusedInput: () => Object.values(inputsRef.current).find((input) => input?.isFocused()),
    /** Returns the `ref` of the input for the field `name`. */
    registerInput: (name) => (input) => {
      inputsRef.current[name] = input;
    },
  };
}
