import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Main: undefined;
  AudioSetup: undefined;
  Presets: undefined;
  PairCheck: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
