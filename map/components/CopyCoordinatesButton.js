import { useState } from 'react';

import { useDrivers } from '../../drivers/DriversContext.js';
import { useFormatters } from '../../storage/useFormatters.js';
import SheetDetailButton from './SheetDetailButton.js';

/** Shows `coordinate` after `prefix`, and confirms a copy in the same line. */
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
      prefix={prefix}
      text={isCopied ? `${coordinateText} · Copied` : coordinateText}
      icon={isCopied ? 'checkmark' : 'copy-outline'}
      aria-live={isCopied ? 'polite' : undefined}
      onPress={handlePress}
    />
  );
}
