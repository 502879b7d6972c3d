import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** The settings that run React Native source in a browser, for the app, the plugin and dev/. */
export function createSharedConfig(mode: string): UserConfig {
  return {
    base: './',
    plugins: [react()],
    define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
    // A test limits the gzipped size of the scripts.
    build: {
      target: 'es2022',
      emptyOutDir: true,
      license: { fileName: 'third-party-licenses.md' },
      chunkSizeWarningLimit: 1000,
    },
    worker: { format: 'es' },
  };
}
