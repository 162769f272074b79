import {
  collections,
  createCustomer,
  expect,
  readDocument,
  test,
} from '../support';
import {openProfile} from './accountSteps';

test('switches the language at once and keeps it after a restart', async ({
  openApp,
}) => {
  const customer = await createCustomer();
  const page = await openApp(customer);
  await openProfile(page);

  await page.getByRole('radio', {name: 'العربية'}).click();

  await expect(page.getByRole('heading', {name: 'حسابي'})).toBeVisible();
  await expect
    .poll(() => readDocument(collections.users, customer.id))
    .toMatchObject({language: 'ar'});
  await page.reload();
  await expect(page.getByRole('tab', {name: 'المحفظة'})).toBeVisible();
});

test('saves a new name and photo', async ({openApp}) => {
  const customer = await createCustomer();
  const page = await openApp(customer);
  await openProfile(page);

  await page.getByRole('button', {name: 'Name and photo'}).click();
  await page.getByRole('button', {name: 'Gallery'}).click();
  await page.getByRole('button', {name: 'Remove photo'}).waitFor();
  await page.getByLabel('Your name').fill('Salma Fathy');
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByRole('heading', {name: 'Profile'})).toBeVisible();
  await expect(page.getByRole('img', {name: 'Salma Fathy'})).toBeVisible();
  expect(await readDocument(collections.users, customer.id)).toMatchObject({
    name: 'Salma Fathy',
    photoUrl: expect.stringMatching(/^data:image\/jpeg;base64,/),
  });
});
