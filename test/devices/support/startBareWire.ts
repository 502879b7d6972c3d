/** Runs in a page: connects the default input straight to the default output, as a reference. */
export async function startBareWire() {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: {
      channelCount: 2,
      echoCancellation: false,
      noiseSuppression: false,
      autoGainControl: false,
    },
  });
  const { sampleRate } = stream.getAudioTracks()[0].getSettings();
  const context = new AudioContext({ latencyHint: 0, sampleRate });
  window.bareWire = context.createMediaStreamSource(stream);
  window.bareWire.connect(context.destination);
}
