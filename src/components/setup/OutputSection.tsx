import { useStore } from 'zustand';
import type { AudioDevice, DeviceKind } from '../../api/engine/AudioEngine';
import { getOutputChanges, getSavedOutput } from '../../api/engine/deviceSelection';
import type { StandaloneApp } from '../../api/loadStandaloneApp';
import { DeviceOptions } from './DeviceOptions';
import { InfoRow } from './InfoRow';
import { Section } from './Section';

const WARNINGS: Partial<Record<DeviceKind, string>> = {
  builtIn: 'may feed back',
  bluetooth: 'sound will be late',
};

function describeOutput({ kind, channelCount }: AudioDevice): string | undefined {
  return WARNINGS[kind] ?? (channelCount === 1 ? 'mono' : undefined);
}

export function OutputSection({ app: { monitor, session, services } }: { app: StandaloneApp }) {
  const { devices, stream } = useStore(monitor.state);
  const saved = useStore(session.state);

  return (
    <Section title="Output">
      {services.engine.capabilities.canSelectOutput ? (
        <DeviceOptions
          label="Output device"
          devices={devices.outputs}
          savedDevice={getSavedOutput(saved)}
          openDevice={stream?.output}
          getDetail={describeOutput}
          onSelect={selected => monitor.changeSetup(getOutputChanges(selected))}
        />
      ) : (
        <InfoRow
          label={stream?.output.name ?? 'System default'}
          value={['set by the system', stream && describeOutput(stream.output)]
            .filter(Boolean)
            .join(', ')}
        />
      )}
    </Section>
  );
}
