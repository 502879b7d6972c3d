import { buildSync } from 'esbuild';

/** Writes to the app's database through the app's own storage code, as another tab would. */
export async function writeStoredValue(page, key, value) {
  const contents = `import { createBrowserStorage } from './web/createBrowserStorage';
    window.storage = createBrowserStorage();`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: '.' },
    bundle: true,
    write: false,
  });
  await page.addScriptTag({ content: outputFiles[0].text });
  await page.evaluate(entry => window.storage.setItem(...entry), [key, JSON.stringify(value)]);
}
