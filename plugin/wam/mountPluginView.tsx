import { useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import type { PluginController } from '../../src/api/PluginController';
import { PluginView } from '../../src/components/plugin/PluginView';
import { PresetsSheet } from '../../src/components/presets/PresetsSheet';
import { tw } from '../../src/components/theme';
import { mountComponent } from '../../web/mountComponent';
import { registerFonts } from '../../web/registerFonts';
import type { TwolobeNode } from './TwolobeNode';

// The view fills the host's slot, and is 620 × 520 in a slot that has no size of its own.
const HOST_STYLE = `
  :host { all: initial; display: block; position: relative; height: 100%; color-scheme: dark;
    direction: ltr; contain: strict; contain-intrinsic-size: 620px 520px; }
  :host > div { position: absolute; inset: 0; display: flex; }`;

registerFonts();

interface PluginRootProps {
  controller: PluginController;
  restoreProblem: TwolobeNode['restoreProblem'];
}

function PluginRoot({ controller, restoreProblem }: PluginRootProps) {
  const [arePresetsOpen, setArePresetsOpen] = useState(false);
  const problem = useStore(restoreProblem);
  useEffect(() => {
    if (problem) {
      controller.notices.show(problem);
      restoreProblem.setState(null, true);
    }
  }, [controller, restoreProblem, problem]);

  return (
    <GestureHandlerRootView style={tw`flex-1`}>
      <PluginView controller={controller} onOpenPresets={() => setArePresetsOpen(true)} />
      {arePresetsOpen && (
        <ScrollView
          style={tw`absolute inset-0 bg-scrim`}
          contentContainerStyle={tw`h-full min-h-76`}
        >
          <PresetsSheet presets={controller.presets} onClose={() => setArePresetsOpen(false)} />
        </ScrollView>
      )}
    </GestureHandlerRootView>
  );
}

/** A host cannot see that a key went to a text field in here, and would take it for a shortcut. */
function keepKeyFromHost(event: Event) {
  if (event.target instanceof HTMLInputElement || event.defaultPrevented) {
    event.stopPropagation();
  }
}

/** Renders the view in a shadow root of `element`, and returns the function that unmounts it. */
export function mountPluginView(element: HTMLElement, props: PluginRootProps): () => void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(HOST_STYLE);
  const shadowRoot = element.attachShadow({ mode: 'open' });
  shadowRoot.adoptedStyleSheets = [styleSheet];
  shadowRoot.addEventListener('keydown', keepKeyFromHost);
  return mountComponent(
    () => <PluginRoot {...props} />,
    shadowRoot.appendChild(document.createElement('div')),
  );
}
