import {
  expectNoWrites,
  expectRejection,
  setUpBackend,
} from '../support/assertions';
import {NOW_MS} from '../support/backend';
import {createAgent, createDriver} from '../support/clients';
import {
  createAcceptedOrder,
  createQuotedOrder,
  readOrder,
} from '../support/orders';
import {readAll, readProfile} from '../support/queries';

const backend = setUpBackend();
const POSITION = {lat: 30.05, lng: 31.24};
const WITHDRAWN_OFFER = {status: 'withdrawn', closeReason: 'driver_offline'};

describe('setDriverOnline', () => {
  it('stores the position of a driver who goes online', async () => {
    const driver = await createDriver(backend, {online: false, lastSeen: null});

    await driver.call('setDriverOnline', {online: true, ...POSITION});

    expect(await readProfile(driver)).toMatchObject({
      ...POSITION,
      online: true,
      lastSeen: NOW_MS,
    });
  });

  it('refuses an unapproved driver', async () => {
    const driver = await createDriver(backend, {
      approved: false,
      online: false,
    });

    await expectRejection(backend, 'DRIVER_NOT_APPROVED', () =>
      driver.call('setDriverOnline', {online: true, ...POSITION}),
    );
  });

  it('withdraws every pending offer of a driver who goes offline', async () => {
    const {driver} = await createQuotedOrder(backend);
    await createQuotedOrder(backend, {driver});

    await driver.call('setDriverOnline', {online: false});

    expect(await readAll(backend.offers)).toMatchObject([
      WITHDRAWN_OFFER,
      WITHDRAWN_OFFER,
    ]);
  });

  it('keeps a driver with an active order online', async () => {
    const {driver} = await createAcceptedOrder(backend);

    await expectRejection(backend, 'DRIVER_HAS_ACTIVE_ORDER', () =>
      driver.call('setDriverOnline', {online: false}),
    );
  });
});

describe('updateDriverLocation', () => {
  const nowMs = NOW_MS + 5000;

  it('writes the profile and the active order', async () => {
    const order = await createAcceptedOrder(backend);

    await order.driver.call(
      'updateDriverLocation',
      {...POSITION, heading: 90},
      {nowMs},
    );

    expect(await readProfile(order.driver)).toMatchObject({
      ...POSITION,
      lastSeen: nowMs,
    });
    expect((await readOrder(order)).driverLocation).toEqual({
      ...POSITION,
      heading: 90,
      updatedAt: nowMs,
    });
  });

  it('refreshes updatedAt for a parked driver', async () => {
    const driver = await createDriver(backend, POSITION);
    const order = await createAcceptedOrder(backend, {driver});

    await driver.call('updateDriverLocation', POSITION, {nowMs});

    expect((await readOrder(order)).driverLocation?.updatedAt).toBe(nowMs);
  });

  it('does not reveal the position on a delivered order', async () => {
    const order = await createAcceptedOrder(backend, {status: 'delivered'});

    await order.driver.call('updateDriverLocation', POSITION);

    expect((await readOrder(order)).driverLocation).toBeNull();
  });

  it('refuses an offline driver', async () => {
    const driver = await createDriver(backend, {online: false});

    await expectRejection(backend, 'DRIVER_OFFLINE', () =>
      driver.call('updateDriverLocation', POSITION),
    );
  });
});

describe('setDriverApproval', () => {
  it('approves a rejected driver and stores the agent', async () => {
    const agent = await createAgent(backend);
    const driver = await createDriver(backend, {
      approved: false,
      online: false,
      rejectedAt: NOW_MS,
    });

    await agent.call('setDriverApproval', {
      driverId: driver.uid,
      approved: true,
    });

    expect(await readProfile(driver)).toMatchObject({
      approved: true,
      rejectedAt: null,
      reviewedBy: agent.uid,
    });
  });

  it('takes a revoked driver offline and withdraws their offers', async () => {
    const agent = await createAgent(backend);
    const {driver} = await createQuotedOrder(backend);

    await agent.call('setDriverApproval', {
      driverId: driver.uid,
      approved: false,
      reason: 'Expired licence',
    });

    expect(await readProfile(driver)).toMatchObject({
      approved: false,
      online: false,
      rejectedAt: NOW_MS,
      reviewReason: 'Expired licence',
    });
    expect(await readAll(backend.offers)).toMatchObject([WITHDRAWN_OFFER]);
  });

  it('does not revoke a driver in the middle of an order', async () => {
    const agent = await createAgent(backend);
    const {driver} = await createAcceptedOrder(backend);

    await expectRejection(backend, 'DRIVER_HAS_ACTIVE_ORDER', () =>
      agent.call('setDriverApproval', {driverId: driver.uid, approved: false}),
    );
  });

  it('changes nothing for a driver who is already approved', async () => {
    const agent = await createAgent(backend);
    const {uid: driverId} = await createDriver(backend);

    await expectNoWrites(backend, () =>
      agent.call('setDriverApproval', {driverId, approved: true}),
    );
  });

  it('does not approve a deleted driver', async () => {
    const agent = await createAgent(backend);
    const driver = await createDriver(backend);
    await driver.call('deleteAccount');

    await expectRejection(backend, 'NOT_FOUND', () =>
      agent.call('setDriverApproval', {driverId: driver.uid, approved: true}),
    );
  });
});
