import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { Notice } from '../../api/notices/Notice';
import type { PluginController } from '../../api/PluginController';
import type { InputNumbers } from '../../api/processor/channelLabels';
import { tw } from '../theme';
import { getArrangement, isCompact, ONE_ROW_MIN_WIDTH, type Size } from './layout';
import { ModeMenu } from './ModeMenu';
import { RegularPanel } from './RegularPanel';
import { StackedPanel } from './StackedPanel';
import { StatusLine } from './StatusLine';
import { StripPanel } from './StripPanel';
import { Toolbar } from './Toolbar';

export interface ControlPaneContent {
  controller: PluginController;
  onOpenPresets: () => void;
  /** A lasting notice from outside the processor. It takes priority over the mono notice. */
  notice?: Notice | null;
  inputNumbers?: InputNumbers;
  /** Shown in place of the meters and the faders that lie over them. */
  meterReplacement?: ReactNode;
}

interface ControlPaneProps extends ControlPaneContent {
  size: Size;
  /** False in Wide, where the input and output meters have the other pane. */
  hasMeterPairs: boolean;
}

export function ControlPane(props: ControlPaneProps) {
  const { controller, onOpenPresets, size, hasMeterPairs } = props;
  const [isModeMenuOpen, setIsModeMenuOpen] = useState(false);
  const arrangement = getArrangement(size, hasMeterPairs);

  if (isModeMenuOpen && !isCompact(arrangement)) {
    setIsModeMenuOpen(false);
  }

  function renderPanel() {
    const panelProps = { controller, hasMeterPairs };
    switch (arrangement) {
      case 'stacked':
        return <StackedPanel {...panelProps} onOpenPresets={onOpenPresets} />;
      case 'strip':
        return <StripPanel {...panelProps} />;
      default:
        return (
          <RegularPanel
            {...panelProps}
            isShort={arrangement === 'short'}
            isNarrow={size.width < ONE_ROW_MIN_WIDTH}
          />
        );
    }
  }

  return (
    <View style={tw`flex-1`}>
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`grow p-2`}
      >
        <Toolbar
          controller={controller}
          arrangement={arrangement}
          width={size.width}
          onOpenModeMenu={() => setIsModeMenuOpen(true)}
          onOpenPresets={onOpenPresets}
        />
        <StatusLine
          controller={controller}
          notice={props.notice}
          inputNumbers={props.inputNumbers}
          isThin={arrangement === 'strip'}
        />
        {props.meterReplacement ?? renderPanel()}
      </ScrollView>
      {isModeMenuOpen && (
        <ModeMenu parameters={controller.parameters} onClose={() => setIsModeMenuOpen(false)} />
      )}
    </View>
  );
}
