import {
  buildStop,
  collections,
  createCustomer,
  createDriver,
  createOrder,
  expect,
  getExternalAppLaunches,
  readOrder,
  readQuery,
  SAMPLE_PLACES,
  setPosition,
  test,
} from '../support';

test('carries out a three-stop order with Navigate and Call', async ({
  openApp,
}) => {
  const customer = await createCustomer({phone: '+201012345678'});
  const driver = await createDriver();
  const order = await createOrder({
    customer,
    driver,
    status: 'assigned',
    stops: [
      buildStop(customer, 'pickup', 'downtown'),
      buildStop(customer, 'pickup', 'zamalek', {contactPhone: '+201198765432'}),
      buildStop(customer, 'dropoff', 'dokki'),
    ],
  });
  const page = await openApp(driver);

  await page.getByRole('button', {name: 'Call the customer'}).click();
  await page.getByRole('button', {name: 'Arrived'}).click();
  await page.getByRole('button', {name: 'Yes, I’m here'}).click();
  await page.getByRole('button', {name: 'Picked up'}).click();
  await expect(page.getByText('Stop 2 of 3')).toBeVisible();
  await page.getByRole('button', {name: 'Navigate'}).click();
  await page.getByRole('button', {name: 'Call this stop’s contact'}).click();
  await page.getByRole('button', {name: 'Next stop'}).click();
  await page.getByRole('button', {name: 'Delivered'}).click();
  await page.getByRole('button', {name: 'I’ve collected 250 EGP'}).click();

  await expect(
    page.getByRole('heading', {name: 'Order complete'}),
  ).toBeVisible();
  expect(await readOrder(order.id)).toMatchObject({status: 'delivered'});
  expect(await getExternalAppLaunches(page)).toEqual([
    {app: 'dialer', phone: '+201012345678'},
    {app: 'maps', destination: {lat: 30.0605, lng: 31.2213}},
    {app: 'dialer', phone: '+201198765432'},
  ]);
});

test('writes the driver’s position to the active order', async ({openApp}) => {
  const driver = await createDriver();
  const order = await createOrder({
    customer: await createCustomer(),
    driver,
    status: 'assigned',
  });
  const page = await openApp(driver);

  await setPosition(page, SAMPLE_PLACES.dokki.position);

  await expect
    .poll(() => readOrder(order.id))
    .toMatchObject({driverLocation: {lat: 30.0384, lng: 31.2122}});
});

test('cancels with a reason, and no longer lists the reopened request', async ({
  openApp,
}) => {
  const driver = await createDriver();
  const order = await createOrder({
    customer: await createCustomer(),
    driver,
    status: 'assigned',
  });
  const page = await openApp(driver);

  await page.getByRole('button', {name: 'Cancel'}).click();
  await page.getByRole('radio', {name: 'Vehicle problem'}).click();
  await page.getByRole('button', {name: 'Cancel order'}).click();

  await expect(
    page.getByRole('heading', {name: 'No requests nearby'}),
  ).toBeVisible();
  expect(await readOrder(order.id)).toMatchObject({status: 'open'});
  expect(await readQuery(collections.cancellations)).toMatchObject([
    {cancelledBy: 'driver', reason: 'vehicle_problem'},
  ]);
});

test('replaces an open sheet with a notice when the customer cancels', async ({
  openApp,
}) => {
  const customer = await createCustomer();
  const driver = await createDriver();
  const order = await createOrder({customer, driver, status: 'assigned'});
  const page = await openApp(driver);
  await page.getByRole('button', {name: 'Arrived'}).click();

  await customer.call('cancelOrder', {
    orderId: order.id,
    expectedOfferId: order.acceptedOfferId,
    reason: 'wrong_address',
  });

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(
    page.getByRole('heading', {name: 'The customer cancelled'}),
  ).toBeVisible();
  await expect(page.getByText('Wrong address')).toBeVisible();
});

test('shows a cancellation that happened while the app was closed, once', async ({
  openApp,
}) => {
  const driver = await createDriver();
  await createOrder({
    customer: await createCustomer(),
    driver,
    status: 'cancelled',
    cancelledIn: 'assigned',
  });

  const page = await openApp(driver);
  await expect(
    page.getByRole('heading', {name: 'The customer cancelled'}),
  ).toBeVisible();

  await page.getByRole('button', {name: 'See requests'}).click();
  await page.reload();
  await page.getByRole('tab', {name: 'Active'}).click();
  await expect(page.getByText('No active order')).toBeVisible();
});
