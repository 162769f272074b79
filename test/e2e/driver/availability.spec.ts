import {
  collections,
  createDriver,
  expect,
  getDeviceState,
  readDocument,
  setPermissions,
  test,
} from '../support';

test('acceptance check 11: without location the online toggle is disabled, with an explanation', async ({
  openApp,
}) => {
  const driver = await createDriver({online: false});
  const page = await openApp(driver, {
    permissions: {location: 'undetermined'},
    promptResult: 'denied',
  });

  await page.getByRole('button', {name: 'Allow location'}).click();

  await expect(page.getByRole('button', {name: 'Open settings'})).toBeVisible();
  await expect(page.getByRole('switch', {name: 'Online'})).toBeDisabled();
  await expect(page.getByText('Location is needed to go online')).toBeVisible();
});

test('shares the location in the background only while the driver is online', async ({
  openApp,
}) => {
  const page = await openApp(await createDriver({online: false}));
  const onlineSwitch = page.getByRole('switch', {name: 'Online'});

  await onlineSwitch.click();
  await expect(page.getByText('No requests nearby')).toBeVisible();
  expect(await getDeviceState(page)).toMatchObject({
    isBackgroundLocationActive: true,
  });

  await onlineSwitch.click();
  await expect
    .poll(() => getDeviceState(page))
    .toMatchObject({isBackgroundLocationActive: false});
});

test('takes an online driver offline when the location permission is revoked', async ({
  openApp,
}) => {
  const driver = await createDriver();
  const page = await openApp(driver);
  await expect(page.getByText('No requests nearby')).toBeVisible();

  await setPermissions(page, {location: 'denied'});

  await expect(page.getByText('Location is needed to go online')).toBeVisible();
  expect(
    await readDocument(collections.driverProfiles, driver.id),
  ).toMatchObject({online: false});
});
