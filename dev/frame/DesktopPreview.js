import { useEffect, useState } from 'react';

import { colors } from '../../ui/theme.js';
import ControlPanel from '../panel/ControlPanel.js';
import SelectControl from '../panel/SelectControl.js';
import './desktopPreview.css';
import PhoneFrame from './PhoneFrame.js';

const SCREEN_SIZES = { '390x844': '390 × 844', '320x568': '320 × 568', '430x932': '430 × 932' };
const COLOR_VARIABLES = Object.fromEntries(
  Object.entries(colors).map(([name, value]) => [`--${name}`, value]),
);

/** The app in a phone frame, beside the panel that operates the simulated phone. */
export default function DesktopPreview() {
  const [screenSize, setScreenSize] = useState('390x844');
  const [simulator, setSimulator] = useState(null);
  const [width, height] = screenSize.split('x').map(Number);

  useEffect(() => {
    const handleStart = (event) => setSimulator({ ...event.detail, startedAtMs: event.timeStamp });
    window.addEventListener('previewstart', handleStart);
    return () => window.removeEventListener('previewstart', handleStart);
  }, []);

  return (
    <main className="desktop" style={COLOR_VARIABLES}>
      <PhoneFrame width={width} height={height} />
      <aside className="panel" aria-label="Simulated phone">
        <header>
          <h1>Groundsheet preview</h1>
          <SelectControl
            label="Screen"
            options={SCREEN_SIZES}
            value={screenSize}
            onChange={setScreenSize}
          />
        </header>
        {simulator && (
          <ControlPanel
            key={simulator.startedAtMs}
            controls={simulator.controls}
            deviceState={simulator.deviceState}
          />
        )}
      </aside>
    </main>
  );
}
