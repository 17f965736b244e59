import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../ui/Button.js';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * The primary action of a step. The next step puts its own action under the same finger, so the
 * button stays disabled for the length of a double tap after `stepKey` changes.
 */
export default function StepButton({ stepKey, isDisabled = false, ...buttonProps }) {
  const [settledStepKey, setSettledStepKey] = useState(null);

  useEffect(() => {
    const timerId = setTimeout(() => setSettledStepKey(stepKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, [stepKey]);

  return (
    <Button
      isDisabled={isDisabled || settledStepKey !== stepKey}
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
