import { fetchProcessorWasm } from './fetchProcessorWasm';
import workletUrl from './monitorWorklet?worker&url';
import { PROCESSOR_NAME, type WorkletOptions, type WorkletSettings } from './workletMessages';

export async function createMonitorNode(
  context: BaseAudioContext,
  inputChannelCount: number,
  settings: WorkletSettings,
): Promise<AudioWorkletNode> {
  const [wasmBytes] = await Promise.all([
    fetchProcessorWasm(),
    context.audioWorklet.addModule(workletUrl),
  ]);
  return new AudioWorkletNode(context, PROCESSOR_NAME, {
    channelCount: inputChannelCount,
    channelCountMode: 'explicit',
    channelInterpretation: 'discrete',
    outputChannelCount: [2],
    processorOptions: { wasmBytes, inputChannelCount, settings } satisfies WorkletOptions,
  });
}
