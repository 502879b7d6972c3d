// The screens as a phone runs them: React Native's own components, without the .web siblings.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Linking } from 'react-native';
import { App } from '../../src/App';
import { HEADPHONES, INTERFACE, MICROPHONE, SPEAKER } from '../support/createScriptedEngine';
import { createTestServices } from '../support/createTestServices';
import { flushPromises } from '../support/launchApp';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Jest has no layout engine.
jest.mock('../../src/components/hinge/useWindowRect', () => ({
  useWindowRect: () => [{ x: 0, y: 0, width: 412, height: 800 }, {}],
}));

async function renderApp(options) {
  const { services, script } = createTestServices(options);
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App {...services} />
    </Profiler>,
  );
  await act(flushPromises);
  await act(() => jest.advanceTimersByTimeAsync(500));
  return { services, script, onRender };
}

async function pressControls(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getAllByLabelText(label)[0]);
    await act(flushPromises);
  }
}

test('a meter frame renders nothing', async () => {
  const { script, onRender } = await renderApp();
  onRender.mockClear();
  for (const inPeakA of [-30, -6, -18]) {
    act(() => script.emitFrames(0.1, { inPeakA, midLevel: inPeakA, scopeSamples: [0.1, 0.2] }));
  }
  expect(onRender).not.toHaveBeenCalled();
});

test('a screen reader can adjust a fader', async () => {
  const { script } = await renderApp();
  fireEvent(screen.getByLabelText('Side gain'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(script.params.sideGainDb).toBe(-1);
});

test('the gain field asks iOS for a keyboard with a minus sign', async () => {
  await renderApp();
  expect(screen.getByLabelText('Mid gain in dB')).toHaveProp(
    'keyboardType',
    'numbers-and-punctuation',
  );
});

test('the permission card opens the system settings', async () => {
  await renderApp({ permission: 'denied' });
  await pressControls('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test.each([
  [/^Opening audio device…/, { opened: new Promise(() => {}) }],
  [/^Audio device is in use/, { startFailure: 'deviceBusy' }],
  [/^Input is mono/, { devices: { inputs: [MICROPHONE], outputs: [HEADPHONES] } }],
  [/side cannot be heard/, { devices: { inputs: [INTERFACE], outputs: [SPEAKER] } }],
  [
    /sound will be late/,
    { devices: { inputs: [INTERFACE], outputs: [{ ...HEADPHONES, kind: 'bluetooth' }] } },
  ],
])('Main shows the notice %s', async (text, options) => {
  await renderApp(options);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('choosing inputs 3–4 restarts muted, and the caption names them', async () => {
  const { script } = await renderApp();
  await pressControls('Decode', 'Output muted', 'Audio Setup', 'Channels: 1–2', '3–4', 'Back');
  expect(script).toMatchObject({ stream: { inputChannelPair: 1 }, isOutputMuted: true });
  expect(screen.getByText(/^Mid on input 3, side on input 4/)).toBeOnTheScreen();
});

test('an odd last channel is offered as mono', async () => {
  const { script } = await renderApp();
  await pressControls('Audio Setup', 'Channels: 1–2', '5 (mono)');
  expect(script.stream).toMatchObject({ inputChannelPair: 2, inputChannelCount: 1 });
});

test('Audio Setup shows the granted sample rate, not the requested one', async () => {
  await renderApp();
  await pressControls(
    'Audio Setup',
    'Sample rate: 48 kHz',
    '44.1 kHz',
    'Sample rate: 44.1 kHz',
    '96 kHz',
  );
  expect(screen.getByLabelText('Sample rate: 48 kHz')).toBeOnTheScreen();
});

test('the screen stays awake only while Main shows live meters', async () => {
  const { services, script } = await renderApp();
  expect(services.wakeLock.isEnabled).toBe(true);
  await pressControls('Audio Setup');
  expect(services.wakeLock.isEnabled).toBe(false);
  await pressControls('Back');
  act(() => script.loseStream('interrupted'));
  expect(services.wakeLock.isEnabled).toBe(false);
});
