import { defineConfig, mergeConfig } from 'vite';
import { createSharedConfig } from '../vite.shared.mts';

export default defineConfig(({ mode }) =>
  mergeConfig(createSharedConfig(mode), {
    root: import.meta.dirname,
    publicDir: '../web/public',
  }),
);
