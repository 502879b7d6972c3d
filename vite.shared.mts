import react from '@vitejs/plugin-react';
import { readFileSync } from 'node:fs';
import type { Plugin, UserConfig } from 'vite';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** The font's licence must travel with it, and Vite's licence list has only its package's. */
const fontLicensePlugin: Plugin = {
  name: 'font-license',
  generateBundle() {
    const source = readFileSync(
      new URL('node_modules/@expo-google-fonts/inter/LICENSE_FONT', import.meta.url),
    );
    this.emitFile({ type: 'asset', fileName: 'font-license.txt', source });
  },
};

/** The settings that run React Native source in a browser, for the app, the plugin and dev/. */
export function createSharedConfig(mode: string): UserConfig {
  return {
    base: './',
    plugins: [react(), fontLicensePlugin],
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
