import { readFileSync } from 'node:fs';
import path from 'node:path';
import { defineConfig, mergeConfig, type Plugin } from 'vite';
import { createSharedConfig } from '../../vite.shared.mts';

/** Hosts read descriptor.json to list a plugin without loading it. */
const descriptorPlugin: Plugin = {
  name: 'wam-descriptor',
  generateBundle() {
    const source = readFileSync(path.join(import.meta.dirname, 'descriptor.json'));
    this.emitFile({ type: 'asset', fileName: 'descriptor.json', source });
  },
};

// This is not Vite's library mode, which would inline the fonts into the script.
export default defineConfig(({ mode }) =>
  mergeConfig(createSharedConfig(mode), {
    root: import.meta.dirname,
    plugins: [descriptorPlugin],
    build: {
      outDir: '../../dist/wam',
      modulePreload: false,
      rolldownOptions: {
        input: path.join(import.meta.dirname, 'index.ts'),
        preserveEntrySignatures: 'allow-extension',
        output: { entryFileNames: 'index.js' },
      },
    },
  }),
);
