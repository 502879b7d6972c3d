import { AUDIO_CASES, CONTROL_CASES } from '../engine/engineContract';
import { test } from './support/devServerFixture';
import { expect } from './support/fixtures';

for (const name of Object.keys({ ...CONTROL_CASES, ...AUDIO_CASES })) {
  test(`engine contract: ${name}`, async ({ createPage, devUrl }) => {
    const page = await createPage();
    await page.route(devUrl, route => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto(devUrl);
    const harness = await page.evaluateHandle(
      `import('/@fs/${__dirname}/support/engineHarness.ts')`,
    );
    expect(await harness.evaluate(({ runCase }, caseName) => runCase(caseName), name)).toBe(
      'passed',
    );
  });
}
