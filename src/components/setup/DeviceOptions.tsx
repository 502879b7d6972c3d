import { View } from 'react-native';
import { type AudioDevice, DEFAULT_DEVICE_ID } from '../../api/engine/AudioEngine';
import {
  type DeviceIdentity,
  resolveDeviceId,
  SYSTEM_DEFAULT,
} from '../../api/engine/deviceSelection';
import { OptionRow } from './OptionRow';

interface DeviceOptionsProps {
  label: string;
  devices: AudioDevice[];
  savedDevice: DeviceIdentity;
  openDevice: AudioDevice | undefined;
  getDetail: (device: AudioDevice) => string | undefined;
  onSelect: (device: DeviceIdentity) => void;
}

/** The system default, the connected devices, and the saved device even while it is unplugged. */
export function DeviceOptions({
  label,
  devices,
  savedDevice,
  openDevice,
  getDetail,
  onSelect,
}: DeviceOptionsProps) {
  const selectedId = resolveDeviceId(savedDevice, devices);
  const getSelectionProps = (device: DeviceIdentity) => ({
    isChecked: device.id === selectedId,
    onSelect: () => device.id !== selectedId && onSelect(device),
  });

  return (
    <View role="radiogroup" aria-label={label}>
      <OptionRow
        label="System default"
        detail={selectedId === DEFAULT_DEVICE_ID ? openDevice?.name : undefined}
        {...getSelectionProps(SYSTEM_DEFAULT)}
      />
      {devices.map(device => (
        <OptionRow
          key={device.id}
          label={device.name}
          detail={getDetail(device)}
          {...getSelectionProps(device)}
        />
      ))}
      {selectedId === null && (
        <OptionRow label={savedDevice.name} detail="disconnected" isChecked onSelect={() => {}} />
      )}
    </View>
  );
}
