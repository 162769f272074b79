import fc from 'fast-check';
import {expireOrders} from '../../../functions/src/orders/expireOrders';
import {
  clearDatabase,
  NOW_MS,
  runWithBackend,
  type Backend,
} from '../support/backend';
import {
  createAgent,
  createCustomer,
  createDriver,
  createMany,
  getOutcome,
  type Client,
} from '../support/clients';
import {
  findInvariantViolations,
  readMarketState,
  type MarketState,
} from '../support/invariants';
import {
  buildCommand,
  operationArbitrary,
  type Operation,
  type Simulation,
} from './commands';
import {
  applyCommand,
  getHeldAmount,
  type Command,
  type Model,
} from './marketModel';

const OPERATION_COUNT = Number(process.env.PROPERTY_OPERATION_COUNT ?? 400);
const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const SEEDS = [SEED, SEED + 1, SEED + 2, SEED + 3];
const SEQUENCE_LENGTH = 50;
const TIMEOUT_MS = 120_000 + OPERATION_COUNT * 200;

async function executeCommand(
  caller: Client,
  {name, input}: Command,
): Promise<string | undefined> {
  const result = await (name === 'expireOrders'
    ? expireOrders({db: caller.backend.db, nowMs: NOW_MS + 600_000})
    : caller.call(name, input as object));
  return result ? Object.values(result)[0] : undefined;
}

function expectStateToMatchModel(state: MarketState, model: Model) {
  for (const {userId, balance, held} of state.wallets) {
    expect({balance, held}).toEqual({
      balance: model.balances[userId],
      held: getHeldAmount(model, userId),
    });
  }
  expect(state.orders).toHaveLength(model.orders.length);
  for (const {offer, walletLimit, ...fields} of model.orders) {
    expect(state.orders.find(({id}) => id === fields.id)).toMatchObject({
      ...fields,
      acceptedOfferId: offer?.id ?? null,
    });
  }
  const pendingOffers = state.offers.filter(
    offer => offer.status === 'pending',
  );
  expect(new Set(pendingOffers.map(({id}) => id))).toEqual(
    new Set(model.pendingOffers.map(({id}) => id)),
  );
}

async function runSequence(backend: Backend, operations: Operation[]) {
  await clearDatabase(backend);
  const agent = await createAgent(backend);
  const customers = [
    await createCustomer(backend, 200_00),
    await createCustomer(backend, 0),
  ];
  const drivers = await createMany(3, () => createDriver(backend));
  const clientsById = Object.fromEntries(
    [agent, ...customers, ...drivers].map(client => [client.uid, client]),
  );
  const model: Model = {
    balances: {[customers[0].uid]: 200_00, [customers[1].uid]: 0},
    orders: [],
    pendingOffers: [],
    usedKeys: new Set(),
  };
  const simulation: Simulation = {
    model,
    history: [],
    agentId: agent.uid,
    customerIds: customers.map(({uid}) => uid),
    driverIds: drivers.map(({uid}) => uid),
  };

  for (const operation of operations) {
    const command = buildCommand(simulation, operation);
    const createdId = executeCommand(clientsById[command.callerId], command);
    const outcome = await getOutcome(createdId);
    const isSuccess = outcome === 'ok';
    const isSuccessExpected = applyCommand(
      model,
      command,
      isSuccess ? await createdId : undefined,
    );
    simulation.history.push(command);

    const state = await readMarketState(backend);
    expect(outcome).not.toBe('INTERNAL');
    expect({command, outcome, isSuccess}).toEqual({
      command,
      outcome,
      isSuccess: isSuccessExpected,
    });
    expect(findInvariantViolations(state)).toEqual([]);
    expectStateToMatchModel(state, model);
  }
}

it.concurrent.each(SEEDS)(
  'matches the model and keeps the invariants after every random operation (seed %i)',
  seed =>
    runWithBackend(backend =>
      fc.assert(
        fc.asyncProperty(
          fc.array(operationArbitrary, {
            minLength: SEQUENCE_LENGTH,
            maxLength: SEQUENCE_LENGTH,
          }),
          operations => runSequence(backend, operations),
        ),
        {
          seed,
          numRuns: Math.ceil(OPERATION_COUNT / SEEDS.length / SEQUENCE_LENGTH),
          unbiased: true,
          // A failure already names its step, and each shrink attempt would replay a sequence on the emulator.
          endOnFailure: true,
          includeErrorInReport: true,
        },
      ),
    ),
  TIMEOUT_MS,
);
