import {
  collections,
  createCustomer,
  createDriver,
  createOrder,
  expect,
  readDocument,
  test,
} from '../support';
import {selectStars} from './pageActions';

test('acceptance check 8: a 4-star rating updates the driver, and a second rating is refused', async ({
  openApp,
}) => {
  const customer = await createCustomer();
  const driver = await createDriver({ratingAvg: 5, ratingCount: 1});
  const order = await createOrder({customer, driver, status: 'delivered'});
  const page = await openApp(customer);
  await page.getByRole('tab', {name: 'Orders'}).click();
  await page.getByRole('button', {name: 'Rate Ahmed'}).click();

  await selectStars(page, 4);
  await page.getByRole('textbox', {name: 'Add a comment'}).fill('On time');
  await page.getByRole('button', {name: 'Send rating'}).click();

  await expect(page.getByLabel('Rated 4 out of 5')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Rate Ahmed'})).toBeHidden();
  await expect(
    customer.call('submitRating', {orderId: order.id, stars: 1}),
  ).rejects.toMatchObject({errorCode: 'ALREADY_RATED'});
  expect(await readDocument(collections.ratings, order.id)).toMatchObject({
    stars: 4,
    comment: 'On time',
  });
  expect(
    await readDocument(collections.driverProfiles, driver.id),
  ).toMatchObject({ratingAvg: 4.5, ratingCount: 2});
});
