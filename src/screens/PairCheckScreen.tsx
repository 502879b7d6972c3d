import { use, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { getInputNumbers } from '../api/engine/deviceSelection';
import { createPairCheck } from '../api/pair/createPairCheck';
import { PairCheckSheet } from '../components/pair/PairCheckSheet';
import { HingeContext, useApp } from './AppContext';
import type { ScreenProps } from './routes';
import { SheetScreen } from './SheetScreen';

const SHORT_WINDOW_HEIGHT = 520;

export function PairCheckScreen({ navigation }: ScreenProps<'PairCheck'>) {
  const { services, monitor, appliedWiring } = useApp();
  const [check] = useState(() => createPairCheck(services.engine, monitor));
  const lastStream = useStore(monitor.state, state => state.lastStream);
  const hinge = use(HingeContext);
  const { height } = useWindowDimensions();

  useEffect(() => {
    monitor.setOutputMuted(true);
    return check.reset;
  }, [check, monitor]);

  return (
    <SheetScreen>
      <PairCheckSheet
        check={check}
        inputNumbers={lastStream ? getInputNumbers(lastStream) : [1, 2]}
        isShort={height < SHORT_WINDOW_HEIGHT || hinge?.orientation === 'horizontal'}
        onApply={wiring => {
          appliedWiring.apply(wiring);
          navigation.goBack();
        }}
        onClose={navigation.goBack}
      />
    </SheetScreen>
  );
}
