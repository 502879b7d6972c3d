// The Web Audio Module's entry point.
import { WebAudioModule } from '@webaudiomodules/sdk';
import { isSupportedSampleRate, SAMPLE_RATE_RANGE } from '../../src/api/engine/AudioEngine';
import { createBriefNotices } from '../../src/api/notices/createBriefNotices';
import type { PluginController } from '../../src/api/PluginController';
import { createPresets } from '../../src/api/presets/createPresets';
import { createBrowserStorage } from '../../web/createBrowserStorage';
import { fetchProcessorWasm } from '../../web/engine/fetchProcessorWasm';
import descriptor from './descriptor.json';
import workletUrl from './pluginWorklet?worker&url';
import { TwolobeNode } from './TwolobeNode';

const PAGE_STYLE_SELECTOR = 'style#react-native-stylesheet';

/** Loading react-native-web adds a style sheet to the page, which would reset the host's body. */
async function importView() {
  const hostStyle = document.querySelector(PAGE_STYLE_SELECTOR);
  const view = await import('./mountPluginView');
  const pageStyle = document.querySelector<HTMLStyleElement>(PAGE_STYLE_SELECTOR);
  if (pageStyle && pageStyle !== hostStyle) {
    pageStyle.disabled = true;
  }
  return view;
}

function createController({
  parameterController: parameters,
  meters,
}: TwolobeNode): PluginController {
  const presets = createPresets(createBrowserStorage(), parameters);
  return { parameters, meters, presets, notices: createBriefNotices() };
}

export default class TwolobeModule extends WebAudioModule<TwolobeNode> {
  override _descriptor = descriptor;
  private readonly uniqueId = crypto.randomUUID();
  private readonly viewUnmounters = new WeakMap<Element, () => void>();
  private controller?: PluginController;

  /** The SDK's id is a timestamp, which two instances can share. */
  override get instanceId(): string {
    return `${this.moduleId}.${this.uniqueId}`;
  }

  /** The SDK's version drops `initialState`. */
  override async initialize(initialState?: unknown) {
    this.audioNode = await this.createAudioNode(initialState);
    return super.initialize();
  }

  override async createAudioNode(initialState?: unknown): Promise<TwolobeNode> {
    const { sampleRate, audioWorklet } = this.audioContext;
    if (!isSupportedSampleRate(sampleRate)) {
      const { min, max } = SAMPLE_RATE_RANGE;
      throw new RangeError(`Twolobe needs a sampleRate from ${min} to ${max}, not ${sampleRate}`);
    }
    const [wasmBytes] = await Promise.all([
      fetchProcessorWasm(),
      TwolobeNode.addModules(this.audioContext, this.moduleId).then(() =>
        audioWorklet.addModule(workletUrl),
      ),
    ]);
    const node = new TwolobeNode(this, wasmBytes);
    await node._initialize();
    // Hosts pass nothing, null or an empty object for a new instance.
    if (JSON.stringify(initialState ?? {}) !== '{}') {
      await node.setState(initialState);
    }
    return node;
  }

  override async createGui(): Promise<Element> {
    const { mountPluginView } = await importView();
    this.controller ??= createController(this.audioNode);
    const element = document.createElement('div');
    const { restoreProblem } = this.audioNode;
    this.viewUnmounters.set(
      element,
      mountPluginView(element, { controller: this.controller, restoreProblem }),
    );
    return element;
  }

  override destroyGui(element: Element): void {
    this.viewUnmounters.get(element)?.();
    element.remove();
  }
}
