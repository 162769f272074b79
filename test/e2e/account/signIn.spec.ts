import {
  blockBackend,
  collections,
  createCustomer,
  createUserWithoutAccount,
  expect,
  readQuery,
  readSignInCode,
  test,
  unblockBackend,
} from '../support';
import {enterSentCode, signIn, submitPhone} from './accountSteps';

const PHONE = '+201012345678';

test('signs a customer up with a number typed in Arabic digits', async ({
  openApp,
}) => {
  const page = await openApp(null);

  await submitPhone(page, '٠١٠ ١٢٣٤ ٥٦٧٨');
  await enterSentCode(page, PHONE);
  await page.getByLabel('Your name').fill(' Nour Samir ');
  await page.getByRole('button', {name: 'Create account'}).click();

  await expect(page.getByRole('tab', {name: 'Wallet'})).toBeVisible();
  expect(await readQuery(collections.users)).toMatchObject([
    {role: 'customer', phone: PHONE, name: 'Nour Samir', language: 'en'},
  ]);
});

test('signs a driver up, unapproved, with a vehicle and a plate', async ({
  openApp,
}) => {
  const page = await openApp(null);

  await signIn(page, PHONE);
  await page.getByRole('radio', {name: 'Captain'}).click();
  await page.getByLabel('Your name').fill('Karim Fathy');
  await page.getByRole('radio', {name: 'Van'}).click();
  await page.getByLabel('Plate number').fill('س ط ر 482');
  await page.getByRole('button', {name: 'Create account'}).click();

  await expect(page.getByRole('tab', {name: 'Requests'})).toBeVisible();
  expect(await readQuery(collections.driverProfiles)).toMatchObject([
    {vehicleType: 'van', plate: 'س ط ر 482', approved: false},
  ]);
});

test('rejects a wrong code and then accepts the right one', async ({
  openApp,
}) => {
  await createCustomer({phone: PHONE});
  const page = await openApp(null);
  await submitPhone(page, PHONE);
  const wrongCode =
    (await readSignInCode(PHONE)) === '000000' ? '111111' : '000000';

  await page.getByLabel('Sign-in code').pressSequentially(wrongCode);
  await expect(page.getByRole('alert')).toHaveText(
    'That code isn’t right. Tries left: 4.',
  );

  await page.keyboard.type(await readSignInCode(PHONE));
  await expect(page.getByRole('tab', {name: 'Wallet'})).toBeVisible();
});

test('accepts the first code after the number is submitted again', async ({
  openApp,
}) => {
  await createCustomer({phone: PHONE});
  const page = await openApp(null);
  await submitPhone(page, PHONE);
  const firstCode = await readSignInCode(PHONE);

  await page.getByRole('button', {name: 'Change number'}).click();
  await page.getByRole('button', {name: 'Send code'}).click();
  await page.getByLabel('Sign-in code').fill(firstCode);

  await expect(page.getByRole('tab', {name: 'Wallet'})).toBeVisible();
});

test('keeps the number while the backend is unreachable', async ({openApp}) => {
  const page = await openApp(null);
  await page.getByLabel('Mobile number').fill('010 1234 5678');
  await blockBackend(page);

  await page.getByLabel('Mobile number').press('Enter');
  await expect(page.getByText('No connection.')).toBeVisible();
  await expect(page.getByLabel('Mobile number')).toHaveValue('010 1234 5678');

  await unblockBackend(page);
  await page.getByRole('button', {name: 'Send code'}).click();
  await expect(
    page.getByRole('heading', {name: 'Enter the code'}),
  ).toBeVisible();
});

test('returns from New account to use another number', async ({openApp}) => {
  const page = await openApp(await createUserWithoutAccount());

  await page.getByRole('button', {name: 'Use another number'}).click();

  await expect(page.getByLabel('Mobile number')).toHaveValue('');
});
