// The codegen specification of the C++ TurboModule in engine/bridge. Codegen reads this file alone,
// so it cannot import the types of AudioEngine.ts; strings stand for their unions.
import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type Capabilities = {
  canSelectOutput: boolean;
  sampleRates: number[];
  bufferSizes: number[];
};

export type Device = {
  id: string;
  name: string;
  kind: string;
  channelCount: number | null;
};

export type Devices = {
  inputs: Device[];
  outputs: Device[];
};

export type StartRequest = {
  inputId: string;
  outputId: string;
  inputChannelPair: number;
  sampleRate: number | null;
  bufferFrames: number | null;
};

export type Stream = {
  input: Device;
  output: Device;
  inputChannelPair: number;
  inputChannelCount: number;
  outputChannelCount: number;
  sampleRate: number;
  bufferFrames: number;
  latencySeconds: number | null;
};

export type StartResult = {
  status: string;
  stream?: Stream;
  reason?: string;
};

export type Hinge = {
  orientation: string;
  x: number;
  y: number;
  width: number;
  height: number;
};

export type HingeEvent = {
  hinge: Hinge | null;
};

export interface Spec extends TurboModule {
  getCapabilities(): Capabilities;
  getPermission(): Promise<string>;
  requestPermission(): Promise<string>;
  listDevices(): Promise<Devices>;
  start(request: StartRequest): Promise<StartResult>;
  stop(): Promise<void>;
  /** `values` is indexed by parameter address. */
  setParameters(values: number[]): void;
  setOutputMuted(muted: boolean): void;
  setPairAnalysisEnabled(enabled: boolean): void;
  setWakeLockEnabled(enabled: boolean): void;
  /** Emits the current hinge, and then each change. */
  observeHinge(): void;

  /** Emits the input of `decodeMeterFrame`. */
  readonly onMeter: CodegenTypes.EventEmitter<number[]>;
  readonly onDeviceLost: CodegenTypes.EventEmitter<string>;
  readonly onDeviceBack: CodegenTypes.EventEmitter<void>;
  readonly onDevicesChanged: CodegenTypes.EventEmitter<void>;
  readonly onSelfMuted: CodegenTypes.EventEmitter<void>;
  readonly onHingeChanged: CodegenTypes.EventEmitter<HingeEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeTwolobe');
