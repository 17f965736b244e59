import { useState } from 'react';

import { parseCoordinates } from '../../geodesy/coordinateText.js';
import { START_COORDINATE } from '../sample/samplePark.js';
import CheckboxControl from './CheckboxControl.js';
import ParkLocator from './ParkLocator.js';
import RangeControl from './RangeControl.js';
import TextControl from './TextControl.js';
import { useScriptedWalk } from './useScriptedWalk.js';

const STALE_AGE_MS = 10 * 60_000;

export default function PositionSection({ controls, state: { position, heading } }) {
  const [isWalking, setIsWalking] = useState(false);
  const [coordinateError, setCoordinateError] = useState(null);
  const updatePosition = (change) => controls.setPosition({ accuracyM: 5, ...position, ...change });

  useScriptedWalk(isWalking, (step) => {
    updatePosition(step);
    controls.setHeading(heading && { ...heading, headingDeg: step.courseDeg });
  });

  function setStationaryPosition(coordinate) {
    setIsWalking(false);
    if (coordinate) updatePosition({ ...coordinate, courseDeg: null, speedMps: 0 });
    else controls.setPosition(null);
  }

  function handleCoordinateText(text) {
    const { error, lat, lon } = parseCoordinates(text);
    setCoordinateError(error);
    if (!error) setStationaryPosition({ lat, lon });
  }

  return (
    <section>
      <h2>Position</h2>
      <ParkLocator controls={controls} position={position} onSelect={setStationaryPosition} />
      <div className="panel-row">
        <span>Click the map, or</span>
        <button
          aria-pressed={isWalking}
          onClick={() => (isWalking ? setStationaryPosition(position) : setIsWalking(true))}
        >
          Walk the Lake Loop
        </button>
      </div>
      <TextControl label="Go to" placeholder="50.92, -114.62" onSubmit={handleCoordinateText} />
      {coordinateError && <p role="alert">{coordinateError}</p>}
      <CheckboxControl
        label="GPS fix"
        isChecked={position !== null}
        onChange={(hasFix) => setStationaryPosition(hasFix ? START_COORDINATE : null)}
      />
      {position && (
        <>
          <RangeControl
            label="Accuracy"
            unit=" m"
            min={1}
            max={100}
            value={position.accuracyM ?? 5}
            onChange={(accuracyM) => updatePosition({ accuracyM })}
          />
          <CheckboxControl
            label="Fix is ten minutes old"
            isChecked={position.ageMs > 0}
            onChange={(isStale) => updatePosition({ ageMs: isStale ? STALE_AGE_MS : 0 })}
          />
        </>
      )}
    </section>
  );
}
