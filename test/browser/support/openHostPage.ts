import { buildSync } from 'esbuild';

/** Opens an empty page on `origin`, with the exports of `entryPoint` as `window.host`. */
export async function openHostPage(page, origin, entryPoint = `${__dirname}/wamHostPage.ts`) {
  const { outputFiles } = buildSync({
    entryPoints: [entryPoint],
    bundle: true,
    write: false,
    globalName: 'host',
  });
  await page.goto(`${origin}/blank`);
  await page.addScriptTag({ content: outputFiles[0].text });
  return page;
}
