import { useState } from 'react';
import { useStore } from 'zustand';
import type { FakeHinge } from './createFakeHinge';
import type { InputSwitch } from './createInputSwitch';
import type { DemoSettingsStore } from './demo/DemoSettings';
import './dev.css';

const SOURCE_POSITIONS = { Moving: null, Front: 0, 'Front left': 45, 'Front right': -45 };
const HINGES = { None: undefined, Vertical: 'vertical', Horizontal: 'horizontal' } as const;
const FAULTS = {
  'Cross the leads': 'areLeadsCrossed',
  'Reverse mid': 'isMidReversed',
  'Reverse side': 'isSideReversed',
  'Silence mid': 'isMidSilent',
  'Silence side': 'isSideSilent',
  Unplug: 'isUnplugged',
} as const;

function renderOption(
  type: 'radio' | 'checkbox',
  label: string,
  checked: boolean,
  onChange: () => void,
) {
  return (
    <label key={label}>
      <input type={type} checked={checked} onChange={onChange} />
      {label}
    </label>
  );
}

interface DevPanelProps {
  demoSettings: DemoSettingsStore;
  inputSwitch: InputSwitch;
  fakeHinge: FakeHinge;
}

export function DevPanel({ demoSettings, inputSwitch, fakeHinge }: DevPanelProps) {
  const demo = useStore(demoSettings);
  const { isDemo } = useStore(inputSwitch.state);
  const hinge = useStore(fakeHinge.current);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <aside className="dev" aria-label="Development">
      <nav>
        <button onClick={() => inputSwitch.selectInput(!isDemo)}>
          {isDemo ? 'Use microphone' : 'Use demo pair'}
        </button>
        <button aria-expanded={isExpanded} onClick={() => setIsExpanded(!isExpanded)}>
          Demo controls
        </button>
        <a href="./host/">Plugin host</a>
      </nav>
      <div hidden={!isExpanded}>
        <fieldset disabled={!isDemo}>
          <legend>Source</legend>
          {Object.entries(SOURCE_POSITIONS).map(([label, sourceDegrees]) =>
            renderOption('radio', label, demo.sourceDegrees === sourceDegrees, () =>
              demoSettings.setState({ sourceDegrees }),
            ),
          )}
        </fieldset>
        <fieldset disabled={!isDemo}>
          <legend>Wiring</legend>
          {Object.entries(FAULTS).map(([label, field]) =>
            renderOption('checkbox', label, demo[field], () =>
              demoSettings.setState({ [field]: !demo[field] }),
            ),
          )}
        </fieldset>
        <fieldset>
          <legend>Hinge</legend>
          {Object.entries(HINGES).map(([label, orientation]) =>
            renderOption('radio', label, hinge?.orientation === orientation, () =>
              fakeHinge.setOrientation(orientation),
            ),
          )}
        </fieldset>
      </div>
      {hinge && (
        <div
          className="hinge"
          style={{ left: hinge.x, top: hinge.y, width: hinge.width, height: hinge.height }}
        />
      )}
    </aside>
  );
}
