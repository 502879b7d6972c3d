import type { WakeLock } from './display/WakeLock';
import type { AudioEngine } from './engine/AudioEngine';
import type { HingeService } from './hinge/HingeService';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** The platform dependencies that each entry point builds and passes to `App`. */
export interface Services {
  engine: AudioEngine;
  storage: KeyValueStorage;
  hinge: HingeService;
  wakeLock: WakeLock;
}
