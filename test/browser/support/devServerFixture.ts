import { test as base } from './fixtures';

export const test = base.extend({
  /** The address of a development server, configured as `npm run dev` configures it. */
  devUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide, { parallelIndex }) => {
      const { createServer } = await import('vite');
      const server = await createServer({
        configFile: 'dev/vite.config.mts',
        cacheDir: `../node_modules/.vite/test-${parallelIndex}`,
        optimizeDeps: { include: ['chai'] },
        server: { host: '127.0.0.1', port: 5280 + parallelIndex, watch: null },
      });
      await server.listen();
      await provide(server.resolvedUrls.local[0]);
      await server.close();
    },
    { scope: 'worker' },
  ],
});
