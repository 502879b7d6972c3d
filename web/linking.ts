import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from '../src/screens/routes';

const SECONDARY_SCREENS: string[] = [
  'AudioSetup',
  'Presets',
  'PairCheck',
] satisfies (keyof Routes)[];

/**
 * Gives each screen a history entry, so that Back closes it. The screen is in the query and not in
 * the path, so a reload works on any static host and in any directory.
 */
export const linking: LinkingOptions<Routes> = {
  prefixes: [],
  getPathFromState({ routes }) {
    const name = routes.at(-1)?.name;
    return name === 'Main' ? location.pathname : `${location.pathname}?screen=${name}`;
  },
  getStateFromPath(path) {
    const name = new URL(path, location.origin).searchParams.get('screen') ?? 'Main';
    return {
      routes: SECONDARY_SCREENS.includes(name) ? [{ name: 'Main' }, { name }] : [{ name: 'Main' }],
    };
  },
};
