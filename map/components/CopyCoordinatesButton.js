import { useState } from 'react';

import { useDrivers } from '../../drivers/DriversContext.js';
import { useFormatters } from '../../storage/useFormatters.js';
import SheetDetailButton from './SheetDetailButton.js';

/** Shows `coordinate` after `prefix`. It confirms in place, because a toast would cover the sheet. */
export default function CopyCoordinatesButton({ prefix, coordinate }) {
  const { clipboard } = useDrivers();
  const coordinateText = useFormatters().formatCoordinates(coordinate);
  const [copiedText, setCopiedText] = useState(null);
  const isCopied = copiedText === coordinateText;

  async function handlePress() {
    await clipboard.setText(coordinateText);
    setCopiedText(coordinateText);
  }

  return (
    <SheetDetailButton
      label="Copy coordinates"
      text={[prefix, coordinateText, isCopied && 'Copied'].filter(Boolean).join(' · ')}
      icon={isCopied ? 'checkmark' : 'copy-outline'}
      aria-live={isCopied ? 'polite' : undefined}
      onPress={handlePress}
    />
  );
}
