import { countOpenContexts } from './support/audioProbe';
import { clickButtons, getButton, waitForMeters } from './support/controls';
import { expect, test } from './support/fixtures';

/** Returns a function that changes the microphone permission, as the browser's site settings do. */
async function createPermissionSetter(page) {
  const pageSession = await page.context().newCDPSession(page);
  const { browserContextId } = (await pageSession.send('Target.getTargetInfo')).targetInfo;
  const browserSession = await page.context().browser().newBrowserCDPSession();
  return setting =>
    browserSession.send('Browser.setPermission', {
      permission: { name: 'microphone' },
      setting,
      browserContextId,
    });
}

test('denied permission shows the card, and granting it later starts the meters with no reload', async ({
  server,
  createPage,
}) => {
  const page = await createPage();
  const setPermission = await createPermissionSetter(page);
  await setPermission('denied');
  await page.goto(`${server.origin}/web/`);
  await clickButtons(page, 'Try again');
  await expect(page.getByRole('heading', { name: 'Allow the microphone' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Input meters' })).toHaveCount(0);

  await setPermission('granted');
  await waitForMeters(page);
});

test('permission revoked while running closes the audio, and it returns muted', async ({
  openApp,
}) => {
  const page = await openApp();
  await clickButtons(page, 'Output muted');
  const setPermission = await createPermissionSetter(page);
  await setPermission('denied');
  await expect(page.getByRole('heading', { name: 'Allow the microphone' })).toBeVisible();
  expect(await countOpenContexts(page)).toBe(0);

  await setPermission('granted');
  await expect(page.getByRole('banner')).toContainText('44.1 kHz');
  await expect(getButton(page, 'Output muted')).toBeVisible();
});
