import { createMemoryStorage } from './createMemoryStorage';
import { createScriptedEngine } from './createScriptedEngine';

/** `scriptOverrides` sets the scripted system's state before the app starts. */
export function createTestServices({ storage = createMemoryStorage(), ...scriptOverrides } = {}) {
  const { engine, script } = createScriptedEngine();
  Object.assign(script, scriptOverrides);
  const hinge = { onHingeChanged: () => () => {} };
  const wakeLock = { isEnabled: false, setEnabled: enabled => (wakeLock.isEnabled = enabled) };
  return { services: { engine, storage, hinge, wakeLock }, script, storage };
}
