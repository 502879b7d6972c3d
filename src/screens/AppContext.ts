import { createContext, use } from 'react';
import type { Hinge } from '../api/hinge/HingeService';
import type { StandaloneApp } from '../api/loadStandaloneApp';

export const AppContext = createContext<StandaloneApp | null>(null);
export const HingeContext = createContext<Hinge | null>(null);

export function useApp(): StandaloneApp {
  const app = use(AppContext);
  if (!app) {
    throw new Error('useApp requires an AppContext provider');
  }
  return app;
}
