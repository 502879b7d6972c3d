import { useStore } from 'zustand';
import type { AudioDevice } from '../../api/engine/AudioEngine';
import {
  getInputChanges,
  getInputNumbers,
  getSavedInput,
  listChannelPairs,
  resolveDeviceId,
} from '../../api/engine/deviceSelection';
import { formatInputNumbers } from '../../api/engine/formatStream';
import type { StandaloneApp } from '../../api/loadStandaloneApp';
import { MeterPair } from '../meters/MeterPair';
import { tw } from '../theme';
import { DeviceOptions } from './DeviceOptions';
import { InfoRow } from './InfoRow';
import { Section } from './Section';
import { SelectRow } from './SelectRow';

function describeChannels({ channelCount }: AudioDevice): string | undefined {
  if (channelCount === null) {
    return undefined;
  }
  return channelCount === 1 ? 'mono' : `${channelCount} channels`;
}

export function InputSection({ app: { monitor, session, controller } }: { app: StandaloneApp }) {
  const { devices, stream } = useStore(monitor.state);
  const saved = useStore(session.state);
  const savedInput = getSavedInput(saved);
  const selectedId = resolveDeviceId(savedInput, devices.inputs);
  const device = stream?.input ?? devices.inputs.find(({ id }) => id === selectedId);
  const pairs = listChannelPairs(device?.channelCount ?? 2);
  const channelsText = stream ? formatInputNumbers(getInputNumbers(stream)) : '–';

  return (
    <Section title="Input">
      <DeviceOptions
        label="Input device"
        devices={devices.inputs}
        savedDevice={savedInput}
        openDevice={stream?.input}
        getDetail={describeChannels}
        onSelect={selected => monitor.changeSetup(getInputChanges(selected))}
      />
      {pairs.length > 1 || saved.inputChannelPair > 0 ? (
        <SelectRow
          label="Channels"
          valueText={channelsText}
          options={pairs.map((numbers, pair) => ({
            label: formatInputNumbers(numbers),
            value: pair,
          }))}
          selectedValue={saved.inputChannelPair}
          onSelect={inputChannelPair => monitor.changeSetup({ inputChannelPair })}
        />
      ) : (
        <InfoRow label="Channels" value={channelsText} />
      )}
      <MeterPair controller={controller} direction="in" style={tw`h-12 border-t border-line`} />
    </Section>
  );
}
