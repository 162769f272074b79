import {
  collections,
  createCustomer,
  expect,
  readDocument,
  test,
} from '../support';
import {openProfile, signIn} from './accountSteps';

test('erases an account and frees its number', async ({openApp}) => {
  const customer = await createCustomer({balance: 5_000});
  const page = await openApp(customer);
  await openProfile(page);

  await page.getByRole('button', {name: 'Delete account'}).click();
  await page.getByRole('button', {name: 'Delete my account'}).click();
  await expect(page.getByRole('dialog')).toContainText(
    'You’ll lose the 50 EGP in your wallet',
  );
  const deletionResponse = page.waitForResponse('**/deleteAccount');
  await page.getByRole('button', {name: 'Delete for good'}).click();
  await deletionResponse;

  expect(await readDocument(collections.users, customer.id)).toMatchObject({
    name: '',
    phone: '',
    deletedAt: expect.any(Number),
  });
  await signIn(page, customer.phone);
  await expect(
    page.getByRole('heading', {name: 'Welcome to Bikam'}),
  ).toBeVisible();
});
