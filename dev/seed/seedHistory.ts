import {HOUR_MS} from '@domain/limits';
import {SAMPLE_TEXT} from '../data/sampleText';
import {createTicket, replyToTicket} from '../factories/conversations';
import {createOrder} from '../factories/orders';
import {buildRequest} from '../factories/orderSteps';
import {topUpWallet} from '../factories/wallets';
import type {SeedAccounts} from './seedAccounts';

/** The test driver's deliveries: age in hours, service type, route and price. */
const DRIVER_JOBS = [
  [146, 'ride', ['dokki', 'downtown'], 8_500],
  [121, 'delivery', ['zamalek', 'mohandessin'], 6_000],
  [98, 'purchase', ['gardenCity', 'dokki'], 19_000],
  [74, 'parcel', ['mohandessin', 'downtown'], 9_500],
  [49, 'ride', ['gardenCity', 'zamalek'], 11_000],
  [25, 'delivery', ['downtown', 'dokki'], 7_000],
  [3, 'ride', ['mohandessin', 'gardenCity'], 12_000],
  [1, 'parcel', ['zamalek', 'dokki'], 7_500],
] as const;

function getPastTime(ageHours: number): number {
  return Date.now() - ageHours * HOUR_MS;
}

async function seedDriverHistory({
  driver,
  simulatedCustomer: customer,
}: SeedAccounts): Promise<void> {
  await topUpWallet(customer, 1_000_000, getPastTime(150));
  for (const [ageHours, serviceType, route, price] of DRIVER_JOBS) {
    await createOrder({
      ...buildRequest(customer, serviceType, route),
      customer,
      driver,
      price,
      paymentMode: serviceType === 'parcel' ? 'wallet_full' : 'cash',
      status: 'delivered',
      createdAt: getPastTime(ageHours),
    });
  }
  await driver.call('setDriverOnline', {online: false});
  await createTicket(
    driver,
    {
      subject: 'When is my wallet payout?',
      text: 'Two parcels this week were paid by wallet. When do I get that money?',
    },
    getPastTime(0.5),
  );
}

async function seedCustomerHistory({
  customer,
  agent,
  simulatedDrivers: [motorbikeDriver, carDriver],
}: SeedAccounts): Promise<void> {
  await topUpWallet(customer, 50_000, getPastTime(125));
  const parcel = await createOrder({
    ...buildRequest(customer, 'parcel', ['zamalek', 'gardenCity']),
    customer,
    driver: motorbikeDriver,
    price: 6_500,
    paymentMode: 'wallet_full',
    status: 'delivered',
    createdAt: getPastTime(124),
  });
  await customer.call('submitRating', {orderId: parcel.id, stars: 4});
  const ticket = await createTicket(
    customer,
    {orderId: parcel.id},
    getPastTime(122),
  );
  await replyToTicket(
    agent,
    ticket,
    SAMPLE_TEXT.en.agentReply,
    getPastTime(121),
  );

  await createOrder({
    ...buildRequest(customer, 'purchase', ['dokki', 'zamalek']),
    customer,
    driver: motorbikeDriver,
    price: 17_500,
    paymentMode: 'wallet_partial',
    requestedWalletAmount: 10_000,
    status: 'delivered',
    createdAt: getPastTime(52),
  });

  const cancelledRide = await createOrder({
    ...buildRequest(customer, 'ride', ['zamalek', 'mohandessin']),
    customer,
    driver: carDriver,
    price: 8_000,
    paymentMode: 'wallet_full',
    status: 'cancelled',
    cancelledIn: 'driver_arriving',
    createdAt: getPastTime(5),
  });
  await createTicket(
    customer,
    {
      orderId: cancelledRide.id,
      subject: 'Cancellation fee',
      text: 'My meeting was called off just as the captain arrived. Could you waive the fee?',
    },
    getPastTime(4),
  );
}

export async function seedHistory(accounts: SeedAccounts): Promise<void> {
  await Promise.all([
    seedDriverHistory(accounts),
    seedCustomerHistory(accounts),
  ]);
}
