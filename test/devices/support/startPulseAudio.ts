import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { deinterleave, interleave } from '../../support/signals';

/** The server's default rate, which Chromium adopts, so nothing resamples. */
export const SAMPLE_RATE = 44_100;
const STREAM_FORMAT = ['--raw', '--format=float32le', `--rate=${SAMPLE_RATE}`, '--channels=2'];

/** Starts a private sound server with no devices. Programs reach it through the returned `env`. */
export async function startPulseAudio() {
  const directory = mkdtempSync(path.join(tmpdir(), 'twolobe-pulse-'));
  const socketPath = path.join(directory, 'socket');
  const env = {
    ...process.env,
    HOME: directory,
    XDG_RUNTIME_DIR: directory,
    PULSE_SERVER: `unix:${socketPath}`,
  };
  const processes = [];

  function startProcess(program, args) {
    const child = spawn(program, args, { env, stdio: ['pipe', 'pipe', 'ignore'] });
    processes.push(child);
    return child;
  }

  const runPactl = (...args) => execFileSync('pactl', args, { env, encoding: 'utf8' }).trim();
  const protocol = `module-native-protocol-unix auth-anonymous=1 socket=${socketPath}`;
  const daemon = startProcess('pulseaudio', [
    '-n',
    '--exit-idle-time=-1',
    '--use-pid-file=no',
    `--load=${protocol}`,
  ]);
  await once(daemon, 'spawn');
  while (!existsSync(socketPath) && daemon.exitCode === null) {
    await setTimeout(20);
  }

  function startPlayer(outputName) {
    return startProcess('pacat', [
      ...STREAM_FORMAT,
      `--device=${outputName}`,
      '--latency-msec=200',
    ]);
  }

  /** Returns the function that unplugs the device. */
  function loadModule(...args) {
    const moduleIndex = runPactl('load-module', ...args);
    return () => runPactl('unload-module', moduleIndex);
  }

  return {
    env,
    runPactl,
    plugOutput: (name, channelCount = 2) =>
      loadModule(
        'module-null-sink',
        `sink_name=${name}`,
        `sink_properties=device.description=${name}`,
        `rate=${SAMPLE_RATE}`,
        `channels=${channelCount}`,
        'format=float32le',
        'norewinds=1',
      ),
    /** Adds an input that hears whatever is played on the output `feedName`. */
    plugInput: (name, feedName) =>
      loadModule(
        'module-remap-source',
        `source_name=${name}`,
        `source_properties=device.description=${name}`,
        `master=${feedName}.monitor`,
      ),

    async playOnce(outputName, channels) {
      const player = startPlayer(outputName);
      player.stdin.end(Buffer.from(interleave(channels).buffer));
      await once(player, 'exit');
    },

    playLoop(outputName, channels) {
      const bytes = Buffer.from(interleave(channels).buffer);
      const player = startPlayer(outputName);
      // Stopping the player breaks the pipe.
      player.stdin.on('error', () => {});
      new Readable({
        read() {
          this.push(bytes);
        },
      }).pipe(player.stdin);
    },

    /** Returns a function that takes both channels recorded from the output since its last call. */
    async startRecording(outputName) {
      const chunks = [];
      const recorder = startProcess('parec', [
        ...STREAM_FORMAT,
        `--device=${outputName}.monitor`,
        '--latency-msec=20',
      ]);
      recorder.stdout.on('data', chunk => chunks.push(chunk));
      await once(recorder.stdout, 'data');
      return () => {
        const bytes = Buffer.concat(chunks);
        const wholeLength = bytes.length - (bytes.length % 8);
        chunks.splice(0, chunks.length, bytes.subarray(wholeLength));
        return deinterleave(
          new Float32Array(new Uint8Array(bytes.subarray(0, wholeLength)).buffer),
        );
      };
    },

    async stop() {
      processes.forEach(child => child.kill());
      await once(daemon, 'exit');
      rmSync(directory, { recursive: true, maxRetries: 5 });
    },
  };
}
