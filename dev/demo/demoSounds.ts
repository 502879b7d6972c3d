// Semitones above A4: a pentatonic phrase. Null is a rest, in which the pair check finds the background.
const MELODY = [0, 4, 7, 9, 7, null, 4, 2, 0, -3, null, 2, 4, 7, 12, 9, null];
const NOTE_SECONDS = 0.36;
const RING_SECONDS = 1.5;
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 0.24, decaySeconds: 0.17 },
  { frequencyRatio: 2, amplitude: 0.05, decaySeconds: 0.12 },
  { frequencyRatio: 3.98, amplitude: 0.04, decaySeconds: 0.05 },
];
const AMBIENCE_SECONDS = 5;

/** A marimba-like phrase that loops without a seam. */
export function createMelodyBuffer(sampleRate: number): AudioBuffer {
  const noteFrames = Math.round(NOTE_SECONDS * sampleRate);
  const buffer = new AudioBuffer({ sampleRate, length: MELODY.length * noteFrames });
  const samples = buffer.getChannelData(0);

  MELODY.forEach((semitones, noteIndex) => {
    if (semitones === null) {
      return;
    }
    const frequency = 440 * 2 ** (semitones / 12);
    for (let frame = 0; frame < RING_SECONDS * sampleRate; frame++) {
      const seconds = frame / sampleRate;
      let sample = 0;
      for (const { frequencyRatio, amplitude, decaySeconds } of PARTIALS) {
        const envelope =
          amplitude * Math.min(1, seconds / 0.004) * Math.exp(-seconds / decaySeconds);
        sample += envelope * Math.sin(2 * Math.PI * frequency * frequencyRatio * seconds);
      }
      const index = (noteIndex * noteFrames + frame) % samples.length;
      samples[index] = (samples[index] ?? 0) + sample;
    }
  });
  return buffer;
}

/** Soft, low-passed noise. The channels are unrelated, as diffuse sound is in a mid and a side. */
export function createAmbienceBuffer(sampleRate: number): AudioBuffer {
  const buffer = new AudioBuffer({
    sampleRate,
    numberOfChannels: 2,
    length: AMBIENCE_SECONDS * sampleRate,
  });
  for (const channel of [0, 1]) {
    const samples = buffer.getChannelData(channel);
    let lowPassed = 0;
    for (let index = 0; index < samples.length; index++) {
      lowPassed += 0.04 * (Math.random() - 0.5 - lowPassed);
      samples[index] = 0.16 * lowPassed;
    }
  }
  return buffer;
}

export function startLoop(context: BaseAudioContext, buffer: AudioBuffer): AudioBufferSourceNode {
  const source = new AudioBufferSourceNode(context, { buffer, loop: true });
  source.start();
  return source;
}
