import { PresetsSheet } from '../components/presets/PresetsSheet';
import { useApp } from './AppContext';
import type { ScreenProps } from './routes';
import { SheetScreen } from './SheetScreen';

export function PresetsScreen({ navigation }: ScreenProps<'Presets'>) {
  const { controller } = useApp();
  return (
    <SheetScreen>
      <PresetsSheet presets={controller.presets} onClose={navigation.goBack} />
    </SheetScreen>
  );
}
