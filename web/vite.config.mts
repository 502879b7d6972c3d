import { defineConfig, mergeConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { createSharedConfig } from '../vite.shared.mts';

const PAGE_COLOR = '#0d1015';

// No script tells a new service worker to take over, so an update waits until every window of the
// app is closed and never reloads a page that is monitoring.
const pwaPlugin = VitePWA({
  injectRegister: 'script-defer',
  workbox: {
    globPatterns: ['**/*.{html,css,js,wasm,ttf,svg}'],
    clientsClaim: true,
    ignoreURLParametersMatching: [/^screen$/],
    navigateFallback: null,
  },
  manifest: {
    name: 'Twolobe',
    short_name: 'Twolobe',
    background_color: PAGE_COLOR,
    theme_color: PAGE_COLOR,
    icons: [
      { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: 'icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
});

export default defineConfig(({ mode }) =>
  mergeConfig(createSharedConfig(mode), {
    root: import.meta.dirname,
    plugins: [pwaPlugin],
    build: { outDir: '../dist/web' },
  }),
);
