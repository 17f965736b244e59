import { useEffect, useState } from 'react';

import { mapColors } from '../../ui/theme.js';
import { findPaperPixel, locatePaperPixel, PAPER_MAP } from '../sample/samplePark.js';

/** A thumbnail of the paper map that shows `position` and reports the coordinate of a click. */
export default function ParkLocator({ controls, position, onSelect }) {
  const [imageUrl, setImageUrl] = useState(null);
  const { widthPx, heightPx } = PAPER_MAP;
  const dot = position && findPaperPixel(position);

  useEffect(() => {
    controls
      .getSampleFile('paperMap')
      .then(({ bytes }) => setImageUrl(URL.createObjectURL(new Blob([bytes]))));
  }, [controls]);

  function handleClick({ currentTarget, clientX, clientY }) {
    const { left, top, width } = currentTarget.getBoundingClientRect();
    const scale = widthPx / width;
    onSelect(locatePaperPixel({ imgX: (clientX - left) * scale, imgY: (clientY - top) * scale }));
  }

  return (
    <svg
      className="park-locator"
      role="img"
      aria-label="Sample park: click to move there"
      viewBox={`0 0 ${widthPx} ${heightPx}`}
      onClick={handleClick}
    >
      <image href={imageUrl} width={widthPx} height={heightPx} />
      {dot && (
        <circle
          cx={dot.imgX}
          cy={dot.imgY}
          r={60}
          fill={mapColors.position}
          stroke={mapColors.surface}
          strokeWidth={24}
        />
      )}
    </svg>
  );
}
