import CheckboxControl from './CheckboxControl.js';
import RangeControl from './RangeControl.js';

export default function CompassSection({ controls, state: { heading } }) {
  return (
    <section>
      <h2>Compass</h2>
      <CheckboxControl
        label="Has a compass"
        isChecked={heading !== null}
        onChange={(hasCompass) => controls.setHeading(hasCompass ? { headingDeg: 0 } : null)}
      />
      {heading && (
        <>
          <RangeControl
            label="Heading"
            unit="°"
            min={0}
            max={359}
            value={heading.headingDeg}
            onChange={(headingDeg) => controls.setHeading({ ...heading, headingDeg })}
          />
          <CheckboxControl
            label="Needs calibration"
            isChecked={heading.accuracy < 2}
            onChange={(isLow) => controls.setHeading({ ...heading, accuracy: isLow ? 1 : 3 })}
          />
        </>
      )}
    </section>
  );
}
