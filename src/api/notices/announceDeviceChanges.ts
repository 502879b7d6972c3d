import type { AudioEngine } from '../engine/AudioEngine';
import type { Monitor } from '../engine/createMonitor';
import { isStreamConnected } from '../engine/deviceSelection';
import type { Unsubscribe } from '../state/Subscribe';
import type { BriefNotices } from './createBriefNotices';
import { DISCONNECTED_TITLE } from './getStatusNotice';
import type { Notice } from './Notice';

const SELF_MUTED_NOTICE: Notice = {
  title: 'Muted to prevent feedback',
  advice: 'The audio devices changed. Check them, then unmute.',
};

const REPLACED_NOTICE: Notice = {
  title: DISCONNECTED_TITLE,
  advice: 'Another is in use now. Check it before you unmute.',
};

/** When a stream reopens by itself, says briefly why the sound has not come back. */
export function announceDeviceChanges(
  engine: AudioEngine,
  monitor: Monitor,
  notices: BriefNotices,
): Unsubscribe {
  let wasSelfMuted = false;

  monitor.state.subscribe(({ stream, devices, isOutputMuted }, previous) => {
    const shownNotice = notices.current.getState();
    const isOutdated = !isOutputMuted || stream !== previous.stream;
    if (isOutdated && (shownNotice === SELF_MUTED_NOTICE || shownNotice === REPLACED_NOTICE)) {
      notices.hide();
    }
    if (!stream || stream === previous.stream) {
      return;
    }
    if (previous.lastStream && !isStreamConnected(previous.lastStream, devices)) {
      notices.show(REPLACED_NOTICE);
    } else if (wasSelfMuted) {
      notices.show(SELF_MUTED_NOTICE);
    }
    wasSelfMuted = false;
  });

  return engine.onSelfMuted(() => {
    wasSelfMuted = true;
  });
}
