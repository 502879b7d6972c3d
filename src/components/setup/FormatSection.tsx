import { useStore } from 'zustand';
import type { RequestedFormat } from '../../api/engine/AudioEngine';
import { formatLatency, formatSampleRate } from '../../api/engine/formatStream';
import type { StandaloneApp } from '../../api/loadStandaloneApp';
import { InfoRow } from './InfoRow';
import { Section } from './Section';
import { SelectRow } from './SelectRow';

export function FormatSection({ app: { monitor, session, services } }: { app: StandaloneApp }) {
  const stream = useStore(monitor.state, state => state.stream);
  const saved = useStore(session.state);
  const { sampleRates, bufferSizes } = services.engine.capabilities;
  const latencySeconds = stream?.latencySeconds ?? null;

  /** The row shows the granted value; its options show the requested one. */
  function renderRow(
    label: string,
    field: keyof RequestedFormat,
    values: readonly number[],
    formatValue: (value: number) => string,
  ) {
    const grantedText = stream ? formatValue(stream[field]) : '–';
    if (values.length === 0) {
      return <InfoRow label={label} value={stream ? `${grantedText}, set by the system` : '–'} />;
    }
    return (
      <SelectRow
        label={label}
        valueText={grantedText}
        options={[
          { label: 'System default', value: null },
          ...values.map(value => ({ label: formatValue(value), value })),
        ]}
        selectedValue={saved[field]}
        onSelect={value => monitor.changeSetup({ [field]: value })}
      />
    );
  }

  return (
    <Section title="Format">
      {renderRow('Sample rate', 'sampleRate', sampleRates, formatSampleRate)}
      {renderRow('Buffer size', 'bufferFrames', bufferSizes, frames => `${frames} frames`)}
      <InfoRow
        label="Delay, input to output"
        value={latencySeconds === null ? '–' : formatLatency(latencySeconds)}
      />
    </Section>
  );
}
