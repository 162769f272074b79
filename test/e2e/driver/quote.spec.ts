import {
  acceptOffer,
  buildRequest,
  collections,
  createCustomer,
  createDriver,
  createOffer,
  createOrder,
  expect,
  pressNotification,
  readQuery,
  SAMPLE_PLACES,
  setPosition,
  test,
} from '../support';

const ONE_PIXEL_PNG_URL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

test('sends a quote and withdraws it', async ({openApp}) => {
  await createOrder({customer: await createCustomer()});
  const page = await openApp(await createDriver());

  await page.getByRole('button', {name: 'Send a price'}).click();
  await page.getByRole('textbox', {name: 'Your price in EGP'}).fill('٢٥٠');
  await page.getByRole('radio', {name: '10 min'}).click();
  await page.getByRole('button', {name: 'Offer 250 EGP'}).click();
  await expect(page.getByRole('heading', {name: 'Requests'})).toBeVisible();
  await expect(page.getByText('Your offer: 250 EGP')).toBeVisible();
  expect(await readQuery(collections.offers)).toMatchObject([
    {status: 'pending', price: 25_000, etaMinutes: 10},
  ]);

  await page.getByRole('button', {name: 'Withdraw'}).click();
  await expect(page.getByRole('button', {name: 'Send a price'})).toBeVisible();
  expect(await readQuery(collections.offers)).toMatchObject([
    {status: 'withdrawn'},
  ]);
});

test('lists only the requests within 5 km as the driver moves', async ({
  openApp,
}) => {
  const customer = await createCustomer();
  await createOrder({customer});
  await createOrder({
    customer,
    ...buildRequest(customer, 'ride', ['heliopolis', 'dokki']),
  });
  const page = await openApp(await createDriver());
  const downtownPickup = page.getByText('Talaat Harb Square, Downtown');
  const heliopolisPickup = page.getByText('Baghdad Street, Heliopolis');
  await expect(downtownPickup).toBeVisible();
  await expect(heliopolisPickup).toBeHidden();

  await setPosition(page, SAMPLE_PLACES.heliopolis.position);

  await expect(heliopolisPickup).toBeVisible();
  await expect(downtownPickup).toBeHidden();
});

test('opens the quote from a notification', async ({openApp}) => {
  const customer = await createCustomer();
  const page = await openApp(await createDriver());
  await expect(page.getByText('No requests nearby')).toBeVisible();
  await page.getByRole('tab', {name: 'Earnings'}).click();
  await createOrder({customer, serviceType: 'ride'});

  await pressNotification(page, 'request_nearby');

  await expect(page.getByText('Ride · 2 stops')).toBeVisible();
});

test('shows the parcel photo before the driver quotes', async ({openApp}) => {
  await createOrder({
    customer: await createCustomer(),
    serviceType: 'parcel',
    parcelPhotoUrl: ONE_PIXEL_PNG_URL,
  });
  const page = await openApp(await createDriver());

  await page.getByRole('button', {name: 'Send a price'}).click();
  await page.getByRole('button', {name: /Medium.*Details/}).click();

  await expect(page.getByLabel('Photo of the parcel')).toBeInViewport();
});

test('says why an offer was rejected', async ({openApp}) => {
  const customer = await createCustomer();
  const driver = await createDriver();
  const order = await createOrder({customer});
  await createOffer(driver, order, {price: 22_500});
  const rivalOffer = await createOffer(await createDriver(), order);
  const page = await openApp(driver);
  await expect(page.getByText('Your offer: 225 EGP')).toBeVisible();

  await acceptOffer(customer, rivalOffer);

  await expect(page.getByText('Your 225 EGP offer has closed')).toBeVisible();
  await expect(
    page.getByText('The customer chose another captain.'),
  ).toBeVisible();
  await expect(page.getByText('No requests nearby')).toBeVisible();
});

test('opens the active order when an offer is accepted', async ({openApp}) => {
  const customer = await createCustomer();
  const driver = await createDriver();
  const offer = await createOffer(driver, await createOrder({customer}));
  const page = await openApp(driver);
  await page.getByText('Talaat Harb Square, Downtown').click();
  await expect(page.getByText('The customer is choosing.')).toBeVisible();

  await acceptOffer(customer, offer);

  await expect(page.getByRole('button', {name: 'Arrived'})).toBeVisible();
});
