import {
  collections,
  createCustomer,
  createDriver,
  createOffer,
  createOrder,
  expect,
  expireOrder,
  getExternalAppLaunches,
  readDocument,
  SAMPLE_PLACES,
  test,
} from '../support';
import {
  createFundedOrder,
  expectWallet,
  openOrderCard,
} from '../support/orderScenarios';

async function sendQuote(driverPage, price) {
  await driverPage.getByRole('button', {name: 'Send a price'}).click();
  await driverPage
    .getByRole('textbox', {name: 'Your price in EGP'})
    .fill(price);
  await driverPage.getByRole('button', {name: `Offer ${price} EGP`}).click();
}

test('acceptance check 5: the customer sees two offers live, with ratings', async ({
  openApp,
}) => {
  const {customer, driver, order} = await createFundedOrder({status: 'open'});
  const rival = await createDriver({
    name: 'Salma Hassan',
    ratingAvg: 4.5,
    ratingCount: 96,
  });
  const customerPage = await openApp(customer);
  await openOrderCard(customerPage, order);
  await expect(customerPage.getByText('Asking captains nearby')).toBeVisible();

  await sendQuote(await openApp(rival), '265');
  await sendQuote(await openApp(driver), '250');

  await expect(customerPage.getByRole('listitem')).toHaveText([
    /Ahmed Hassan4\.9\(312\).*250EGP/,
    /Salma Hassan4\.5\(96\).*265EGP/,
  ]);
});

test('acceptance check 6: accepting 250 EGP holds 150, leaves 100 in cash and rejects the other offer', async ({
  openApp,
}) => {
  const {customer, driver, order} = await createFundedOrder({status: 'open'});
  await createOffer(driver, order, {price: 25_000});
  const rivalOffer = await createOffer(
    await createDriver({name: 'Salma Hassan'}),
    order,
    {price: 26_500},
  );
  const driverPage = await openApp(driver);
  const customerPage = await openApp(customer);
  await openOrderCard(customerPage, order);

  await customerPage.getByRole('button', {name: 'Accept Ahmed Hassan'}).click();
  await customerPage.getByRole('button', {name: 'Accept for 250 EGP'}).click();

  await expect(customerPage.getByText('Ahmed is on the way')).toBeVisible();
  await expect(driverPage.getByLabel('Cash to collect: 100 EGP')).toBeVisible();
  await expectWallet(customer, {balance: 20_000, held: 15_000});
  expect(await readDocument(collections.offers, rivalOffer.id)).toMatchObject({
    status: 'rejected',
  });
});

test('acceptance check 7: delivery leaves a balance of 50, nothing held, and opens Rate', async ({
  openApp,
}) => {
  const {customer, driver, order} = await createFundedOrder();
  const customerPage = await openApp(customer);
  await openOrderCard(customerPage, order);
  const driverPage = await openApp(driver, {
    position: SAMPLE_PLACES.downtown.position,
  });

  await driverPage.getByRole('button', {name: 'Arrived'}).click();
  await expect(customerPage.getByText('Ahmed is at the pickup')).toBeVisible();
  await driverPage.getByRole('button', {name: 'Picked up'}).click();
  await driverPage.getByRole('button', {name: 'Delivered'}).click();
  await driverPage
    .getByRole('button', {name: 'I’ve collected 100 EGP'})
    .click();

  await expect(customerPage.getByText('How was Ahmed?')).toBeVisible();
  await expectWallet(customer, {balance: 5_000, held: 0});
});

test('a top-up from the accept sheet lets the wallet pay the whole price', async ({
  openApp,
}) => {
  const {customer, driver, order} = await createFundedOrder({
    status: 'open',
    paymentMode: 'wallet_full',
  });
  await createOffer(driver, order, {price: 25_000});
  const page = await openApp(customer);
  await openOrderCard(page, order);
  await page.getByRole('button', {name: 'Accept Ahmed Hassan'}).click();

  await page.getByRole('button', {name: 'Top up'}).click();
  await page.getByRole('button', {name: 'Top up 50 EGP'}).click();
  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('button', {name: 'Accept for 250 EGP'}).click();

  await expectWallet(customer, {balance: 25_000, held: 25_000});
});

test('Tracking follows the driver’s position', async ({openApp}) => {
  const {customer, driver, order} = await createFundedOrder({
    status: 'in_progress',
  });
  const page = await openApp(customer);
  await openOrderCard(page, order);
  await expect(page.getByText('2.2 km')).toBeVisible();

  await driver.call('updateDriverLocation', {lat: 30.056, lng: 31.2213});

  await expect(page.getByText('500 m')).toBeVisible();
});

test('Call opens the dialer with the driver’s number', async ({openApp}) => {
  const {customer, driver, order} = await createFundedOrder();
  const page = await openApp(customer);
  await openOrderCard(page, order);

  await page.getByRole('button', {name: 'Call'}).click();

  await expect
    .poll(() => getExternalAppLaunches(page))
    .toEqual([{app: 'dialer', phone: driver.phone}]);
});

test('the accept sheet says when its offer is withdrawn', async ({openApp}) => {
  const {customer, driver, order} = await createFundedOrder({status: 'open'});
  const offer = await createOffer(driver, order);
  const page = await openApp(customer);
  await openOrderCard(page, order);
  await page.getByRole('button', {name: 'Accept Ahmed Hassan'}).click();

  await driver.call('withdrawOffer', {offerId: offer.id});

  await expect(
    page.getByText('This offer is no longer available. Nothing was held.'),
  ).toBeVisible();
});

test('an expired request can be posted again', async ({openApp}) => {
  const customer = await createCustomer();
  const order = await createOrder({customer});
  const page = await openApp(customer);
  await openOrderCard(page, order);
  await expireOrder(order);

  await page.getByRole('button', {name: 'Post again'}).click();
  await page.getByRole('button', {name: 'Get offers'}).click();

  await expect(page.getByText('Asking captains nearby')).toBeVisible();
});
