import type { StreamInfo } from '../engine/AudioEngine';
import type { Notice } from './Notice';

export function getOutputNotice(stream: StreamInfo): Notice | null {
  if (stream.outputChannelCount === 1) {
    return { title: 'Output is mono: side cannot be heard', advice: 'Use stereo headphones.' };
  }
  if (stream.output.kind === 'bluetooth') {
    return { title: 'Bluetooth output: sound will be late', advice: 'Use wired headphones.' };
  }
  return null;
}
