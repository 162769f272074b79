import {openProfile} from '../e2e/account/accountSteps';
import {
  captureScreen,
  createCustomer,
  createDriver,
  createOrder,
  expect,
  goOffline,
  test,
} from './support';

test('customer profile and account deletion', async ({openApp, t}) => {
  const customer = await createCustomer({balance: 20_000});
  const page = await openApp(customer, {permissions: {camera: 'denied'}});
  const pressButton = (name: string) =>
    page.getByRole('button', {name, exact: true}).click();

  await openProfile(page, t('common.tabs.profile'));
  await captureScreen(page, 'profile');

  await pressButton(t('profile.edit'));
  await pressButton(t('common.photo.camera'));
  await captureScreen(page, 'profile-camera-denied');
  await pressButton(t('common.photo.library'));
  await captureScreen(page, 'profile-edit');
  await pressButton(t('common.save'));

  await pressButton(t('profile.deletion.title'));
  await captureScreen(page, 'delete-account');
  await pressButton(t('profile.deletion.action'));
  await captureScreen(page, 'delete-account-confirm');
  await pressButton(t('profile.deletion.cancel'));
  await createOrder({customer});
  await expect(
    page.getByText(t('profile.deletion.blocker.unfinishedOrder.title')),
  ).toBeVisible();
  await captureScreen(page, 'delete-account-blocked');
});

test('driver profile and sign-out', async ({openApp, t, sample}) => {
  const {names} = sample;
  const driver = await createDriver({
    name: `${names.driver} ${names.secondDriver} ${names.thirdDriver}`,
    ratingAvg: 4.9,
    ratingCount: 312,
  });
  const page = await openApp(driver);

  await openProfile(page, t('common.tabs.profile'));
  await expect(page.getByText(t('profile.rating'))).toBeVisible();
  await captureScreen(page, 'profile-driver');

  await page.getByRole('button', {name: t('profile.signOut.action')}).click();
  await captureScreen(page, 'sign-out');
  await goOffline(page);
  await expect(page.getByText(t('profile.signOut.blockedTitle'))).toBeVisible();
  await captureScreen(page, 'sign-out-blocked');
});
