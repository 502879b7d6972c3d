import {
  DEFAULT_DEVICE_ID,
  type DeviceLossReason,
  isSupportedSampleRate,
  type StartFailure,
  type StreamInfo,
} from '../../src/api/engine/AudioEngine';
import { isStreamConnected } from '../../src/api/engine/deviceSelection';
import { createMonitorNode } from './createMonitorNode';
import {
  findDefaultDevice,
  type MediaDeviceSource,
  toAudioDevice,
  toDeviceList,
} from './deviceInfo';
import type { DeviceWatcher } from './DeviceWatcher';
import type { WorkletSettings } from './workletMessages';

const AUTOPLAY_TIMEOUT_MS = 1000;
const START_TIMEOUT_MS = 10_000;

const FAILURES_BY_ERROR_NAME: Record<string, StartFailure> = {
  NotAllowedError: 'permissionDenied',
  NotFoundError: 'deviceMissing',
  OverconstrainedError: 'deviceMissing',
  NotReadableError: 'deviceBusy',
  NotSupportedError: 'unsupportedFormat',
};

export interface GraphRequest {
  inputId: string;
  outputId: string;
}

interface GraphListener {
  onMeterFrame(values: Float32Array): void;
  onLost(reason: DeviceLossReason): void;
}

export function waitMs(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** One capture track, worklet and output. It is opened once; `close` may come at any moment. */
export class AudioGraph {
  private readonly lifetime = new AbortController();
  private track?: MediaStreamTrack;
  private context?: AudioContext;
  private node?: AudioWorkletNode;

  constructor(
    private readonly mediaDevices: MediaDeviceSource,
    private readonly watcher: DeviceWatcher,
    private readonly listener: GraphListener,
    private settings: WorkletSettings,
  ) {}

  /** The seconds of audio rendered so far. */
  get currentTime(): number {
    return this.context?.currentTime ?? 0;
  }

  async open(request: GraphRequest): Promise<StreamInfo | StartFailure> {
    const result = await this.connectDevices(request).catch(
      (error: Error) => FAILURES_BY_ERROR_NAME[error.name] ?? ('systemError' as const),
    );
    if (typeof result === 'string') {
      this.close();
    }
    return result;
  }

  setSettings(settings: WorkletSettings): void {
    this.settings = settings;
    this.node?.port.postMessage(settings);
  }

  /** Silences the output at once. A lost context is never resumed: it would use the loudspeaker. */
  close(): void {
    this.lifetime.abort();
    this.node?.disconnect();
    this.node?.port.close();
    this.track?.stop();
    void this.context?.close();
    this.context = undefined;
  }

  private async connectDevices(request: GraphRequest): Promise<StreamInfo | StartFailure> {
    const { signal } = this.lifetime;
    const input = await this.findDevice('audioinput', request.inputId);
    signal.throwIfAborted();
    const track = await this.captureInput(input?.deviceId ?? request.inputId);
    const granted: MediaTrackSettings & { latency?: number } = track.getSettings();
    const { sampleRate, channelCount = 2, latency: inputLatency = 0 } = granted;
    if (sampleRate && !isSupportedSampleRate(sampleRate)) {
      return 'unsupportedFormat';
    }

    // Outputs are listed only once a capture has been allowed.
    const output = await this.findDevice('audiooutput', request.outputId);
    if (!output && request.outputId !== DEFAULT_DEVICE_ID) {
      return 'deviceMissing';
    }
    const sinkId = output?.deviceId ?? DEFAULT_DEVICE_ID;
    const outputDelayMs = this.watcher.getOutputDelayMs(sinkId);
    if (outputDelayMs > 0) {
      await waitMs(outputDelayMs);
    }

    signal.throwIfAborted();
    const context = new AudioContext({ latencyHint: 0, sampleRate, sinkId } as AudioContextOptions);
    this.context = context;
    this.reportLossOn(context, 'error', 'disconnected');
    const inputChannelCount = Math.min(2, channelCount);
    const node = await createMonitorNode(context, inputChannelCount, this.settings);

    signal.throwIfAborted();
    this.node = node;
    this.setSettings(this.settings);
    this.reportLossOn(node, 'processorerror', 'stalled');
    node.connect(context.destination);
    const failure = await this.waitForFirstFrame(context, node);
    if (failure) {
      return failure;
    }
    // Input that queued up while the worklet was starting would remain as delay, so it joins last.
    context.createMediaStreamSource(new MediaStream([track])).connect(node);
    context.addEventListener(
      'statechange',
      () => context.state !== 'running' && this.listener.onLost('interrupted'),
      { signal },
    );

    // On Linux, Chromium does not tell which devices are the defaults.
    const inputLabel = granted.deviceId === 'default' ? 'System input' : track.label;
    const stream = {
      input: toAudioDevice(input ?? { deviceId: DEFAULT_DEVICE_ID, label: inputLabel }),
      output: toAudioDevice(output ?? { deviceId: DEFAULT_DEVICE_ID, label: 'System output' }),
      inputChannelPair: 0,
      inputChannelCount,
      outputChannelCount: context.destination.maxChannelCount === 1 ? 1 : 2,
      sampleRate: context.sampleRate,
      bufferFrames: Math.round(context.baseLatency * context.sampleRate),
      latencySeconds: inputLatency + context.baseLatency + (context.outputLatency ?? 0),
    };
    // A device unplugged during the steps above has been replaced by another without an event.
    const devices = toDeviceList(await this.watcher.enumerateDevices());
    signal.throwIfAborted();
    return isStreamConnected(stream, devices) ? stream : 'deviceMissing';
  }

  /** Returns undefined for a missing device, and for a default that the browser does not identify. */
  private async findDevice(kind: MediaDeviceKind, id: string) {
    const infos = await this.watcher.enumerateDevices();
    return id === DEFAULT_DEVICE_ID
      ? findDefaultDevice(infos, kind)
      : infos.find(info => info.kind === kind && info.deviceId === id);
  }

  private async captureInput(deviceId: string): Promise<MediaStreamTrack> {
    const stream = await this.mediaDevices.getUserMedia({
      audio: {
        deviceId: deviceId === DEFAULT_DEVICE_ID ? undefined : { exact: deviceId },
        channelCount: 2,
        // Any one of these would turn the pair into mono.
        echoCancellation: false,
        noiseSuppression: false,
        autoGainControl: false,
      },
    });
    const [track] = stream.getAudioTracks() as [MediaStreamTrack];
    this.track = track;
    this.reportLossOn(track, 'ended', 'disconnected');
    return track;
  }

  /** Starts passing frames on. Resolves to null at the first one, or to why none came. */
  private waitForFirstFrame(context: AudioContext, node: AudioWorkletNode) {
    return new Promise<StartFailure | null>(resolve => {
      const { signal } = this.lifetime;
      const handleFrame = (event: MessageEvent<Float32Array>) => {
        resolve(null);
        this.listener.onMeterFrame(event.data);
      };
      node.port.addEventListener('message', handleFrame, { signal });
      node.port.start();
      signal.addEventListener('abort', () => resolve('systemError'));
      setTimeout(() => resolve('systemError'), START_TIMEOUT_MS);
      setTimeout(() => {
        if (context.state !== 'suspended' || context.currentTime > 0 || signal.aborted) {
          return;
        }
        if (navigator.userActivation.hasBeenActive) {
          // The first click came just after the context was created.
          context.resume().catch(() => resolve('systemError'));
        } else {
          resolve('gestureRequired');
        }
      }, AUTOPLAY_TIMEOUT_MS);
    });
  }

  private reportLossOn(target: EventTarget, eventName: string, reason: DeviceLossReason): void {
    target.addEventListener(eventName, () => this.listener.onLost(reason), {
      signal: this.lifetime.signal,
    });
  }
}
