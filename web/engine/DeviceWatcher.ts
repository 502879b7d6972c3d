import type { MediaDeviceSource } from './deviceInfo';

/**
 * Chromium reuses an output stream for 5 s after it was closed. If its device was unplugged, the
 * system has moved that stream to the loudspeaker, where it stays after a replug.
 */
const STALE_OUTPUT_MS = 5600;

function getSignature(infos: MediaDeviceInfo[]): string {
  return JSON.stringify(infos.map(({ deviceId, groupId, label }) => [deviceId, groupId, label]));
}

/**
 * Notices changes to the audio devices. Chromium can reroute a stream without any event, and looks
 * at the devices only when a page enumerates them, so the engine calls `poll` continually.
 */
export class DeviceWatcher {
  private infos: MediaDeviceInfo[] | null = null;
  private isPolling = false;
  private readonly outputRemovalTimes = new Map<string, number>();

  constructor(
    private readonly mediaDevices: MediaDeviceSource,
    private readonly onChange: (infos: MediaDeviceInfo[]) => void,
  ) {
    mediaDevices.addEventListener('devicechange', () => this.enumerateDevices());
  }

  async enumerateDevices(): Promise<MediaDeviceInfo[]> {
    const infos = (await this.mediaDevices.enumerateDevices()).filter(
      ({ kind }) => kind !== 'videoinput',
    );
    const previous = this.infos ?? infos;
    this.infos = infos;
    if (getSignature(infos) !== getSignature(previous)) {
      previous
        .filter(
          old => old.kind === 'audiooutput' && !infos.some(info => info.deviceId === old.deviceId),
        )
        .forEach(removed => this.outputRemovalTimes.set(removed.deviceId, performance.now()));
      this.onChange(infos);
    }
    return infos;
  }

  poll(): void {
    if (!this.isPolling) {
      this.isPolling = true;
      void this.enumerateDevices().finally(() => (this.isPolling = false));
    }
  }

  /** How long to wait until a new stream on `outputId` is sure to reach that device. */
  getOutputDelayMs(outputId: string): number {
    const removalTime = this.outputRemovalTimes.get(outputId) ?? -Infinity;
    return Math.max(0, removalTime + STALE_OUTPUT_MS - performance.now());
  }
}
