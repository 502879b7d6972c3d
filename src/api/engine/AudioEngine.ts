import type { MeterFrame } from '../meters/MeterFrame';
import type { ProcessorState } from '../processor/ProcessorState';
import type { Subscribe } from '../state/Subscribe';

/** The device id that selects whichever device is the system default when `start` runs. */
export const DEFAULT_DEVICE_ID = '';

export const SAMPLE_RATE_RANGE = { min: 8000, max: 384_000 };

export function isSupportedSampleRate(sampleRate: number): boolean {
  return sampleRate >= SAMPLE_RATE_RANGE.min && sampleRate <= SAMPLE_RATE_RANGE.max;
}

/** `builtIn` is the device's own microphone or speaker. `unknown` where the system does not tell. */
export const DEVICE_KINDS = ['builtIn', 'wired', 'usb', 'bluetooth', 'unknown'] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

export interface AudioDevice {
  id: string;
  name: string;
  kind: DeviceKind;
  /** The channels that this engine can open. Null where the system tells only once it is open. */
  channelCount: number | null;
}

/** Physical devices only: an alias for the system default is not listed. */
export interface DeviceList {
  inputs: AudioDevice[];
  outputs: AudioDevice[];
}

/** Null leaves the choice to the system. */
export interface RequestedFormat {
  sampleRate: number | null;
  bufferFrames: number | null;
}

/** What the system granted, which can differ from what was requested. */
export interface StreamInfo {
  input: AudioDevice;
  output: AudioDevice;
  /** Zero-based: 0 is inputs 1–2. */
  inputChannelPair: number;
  /** 1 for a one-channel device or an odd last channel, else 2. */
  inputChannelCount: number;
  /** 1 for a one-channel output, else 2. */
  outputChannelCount: number;
  sampleRate: number;
  bufferFrames: number;
  /** Estimated delay from input to output. Null where the system does not tell. */
  latencySeconds: number | null;
}

export type StartFailure =
  | 'permissionDenied'
  | 'deviceMissing'
  | 'deviceBusy'
  /** The device has no such channel pair. */
  | 'channelsMissing'
  /** Outside 8 to 384 kHz, or more than 64 input channels. */
  | 'unsupportedFormat'
  /** A browser starts audio only after a click or key press. */
  | 'gestureRequired'
  | 'systemError';

export type StartResult =
  | { status: 'running'; stream: StreamInfo }
  | { status: 'failed'; reason: StartFailure }
  /** A later `start` or `stop` call replaced this one. */
  | { status: 'superseded' };

export type DeviceLossReason = 'disconnected' | 'routeChanged' | 'interrupted' | 'stalled';

export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

export interface EngineCapabilities {
  /** False where the system picks the output. */
  canSelectOutput: boolean;
  /** The values that `selectFormat` accepts. Empty where the system fixes the value. */
  sampleRates: readonly number[];
  bufferSizes: readonly number[];
  /** True where `Linking.openSettings` leads to the microphone permission. */
  canOpenSettings: boolean;
  /** True where the app must stop the engine while it is muted and in the background. */
  releasesInputInBackground: boolean;
}

/**
 * Runs an input device through the processor to an output device.
 *
 * An engine guarantees silence without help from its caller: it starts muted, and on a device
 * loss, route change or interruption it mutes, closes its stream and emits `onDeviceLost`. It
 * never reopens a stream by itself and never substitutes one device for another.
 */
export interface AudioEngine {
  capabilities: EngineCapabilities;

  getPermission(): Promise<MicrophonePermission>;
  /** Shows the system's prompt if the permission is undetermined. */
  requestPermission(): Promise<MicrophonePermission>;

  listDevices(): Promise<DeviceList>;
  /** Takes effect at the next `start`. */
  selectDevices(inputId: string, outputId: string, inputChannelPair: number): void;
  /** Takes effect at the next `start`. */
  selectFormat(format: RequestedFormat): void;

  /** Closes any open stream and opens the selected devices, muted. Never rejects. */
  start(): Promise<StartResult>;
  /** Mutes, closes the stream and releases the microphone. */
  stop(): Promise<void>;

  /** Valid at any time; the state is kept across restarts. */
  setParams(state: ProcessorState): void;
  /** Unmuting is ignored unless a stream is running. */
  setOutputMuted(muted: boolean): void;
  /** While enabled, frames carry `pairStatistics`. Kept across restarts. */
  setPairAnalysisEnabled(enabled: boolean): void;

  onMeter: Subscribe<MeterFrame>;
  /** The running stream was muted and closed. A revoked permission is reported here too. */
  onDeviceLost: Subscribe<DeviceLossReason>;
  /** After a loss or a failed `start`: a device appeared or an interruption ended, so retry. */
  onDeviceBack: Subscribe;
  /** The result of `listDevices` changed. */
  onDevicesChanged: Subscribe;
  onPermissionChanged: Subscribe<MicrophonePermission>;
  /** The output went from unmuted to muted without a `setOutputMuted` call. */
  onSelfMuted: Subscribe;
}
