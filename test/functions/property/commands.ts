import fc from 'fast-check';
import {buildOrderInput} from '../support/orders';
import {
  getWalletAmount,
  isActive,
  type Command,
  type Model,
} from './marketModel';

/** Random choices that `buildCommand` resolves against the current state, so that most commands apply. */
export interface Operation {
  name: Command['name'] | 'repeat';
  targetIndex: number;
  variantIndex: number;
  amount: number;
}

export interface Simulation {
  model: Model;
  history: Command[];
  customerIds: string[];
  driverIds: string[];
  agentId: string;
}

type CommandBuilder = (
  simulation: Simulation,
  operation: Operation,
) => [callerId: string, input: object] | null | undefined;

const WEIGHTS: Record<Operation['name'], number> = {
  createOrder: 3,
  createOffer: 9,
  acceptOffer: 8,
  advanceStatus: 10,
  cancelOrder: 5,
  agentRefund: 5,
  topUp: 3,
  adjustWallet: 1,
  withdrawOffer: 1,
  expireOrders: 1,
  repeat: 9,
};

export const operationArbitrary: fc.Arbitrary<Operation> = fc.record({
  name: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name as Operation['name']),
    })),
  ),
  targetIndex: fc.nat(999),
  variantIndex: fc.nat(999),
  amount: fc.integer({min: 5_00, max: 300_00}),
});

function pickElement<Element>(elements: Element[], index: number) {
  return elements[index % elements.length];
}

function createKey({history}: Simulation) {
  return {idempotencyKey: `key-${history.length}`};
}

const BUILDERS: Record<Command['name'], CommandBuilder> = {
  topUp: (simulation, {targetIndex, amount}) => [
    pickElement(simulation.customerIds, targetIndex),
    {...createKey(simulation), amount: amount + 5_00},
  ],

  adjustWallet: (simulation, {targetIndex, variantIndex, amount}) => [
    simulation.agentId,
    {
      ...createKey(simulation),
      userId: pickElement(simulation.customerIds, targetIndex),
      amount: pickElement([amount, -amount], variantIndex),
      reason: 'Correction',
    },
  ],

  createOrder: (simulation, {targetIndex, variantIndex, amount}) => [
    pickElement(simulation.customerIds, targetIndex),
    buildOrderInput({
      ...createKey(simulation),
      paymentMode: pickElement(
        ['wallet_partial', 'wallet_full', 'cash'],
        variantIndex,
      ),
      requestedWalletAmount: amount,
    }),
  ],

  createOffer(simulation, {targetIndex, variantIndex, amount}) {
    const order = pickElement(
      simulation.model.orders.filter(({status}) => status === 'open'),
      targetIndex,
    );
    return (
      order && [
        pickElement(simulation.driverIds, variantIndex),
        {
          ...createKey(simulation),
          orderId: order.id,
          price: amount,
          etaMinutes: 5,
        },
      ]
    );
  },

  withdrawOffer({model}, {targetIndex}) {
    const offer = pickElement(model.pendingOffers, targetIndex);
    return (
      offer && [offer.driverId, {orderId: offer.orderId, offerId: offer.id}]
    );
  },

  acceptOffer({model}, {targetIndex, variantIndex}) {
    const offer = pickElement(model.pendingOffers, targetIndex);
    const order = model.orders.find(({id}) => id === offer?.orderId);
    const isStaleSplit = variantIndex % 8 === 7;
    return (
      order && [
        order.customerId,
        {
          orderId: order.id,
          offerId: offer.id,
          expectedCashAmount: isStaleSplit
            ? 0
            : offer.price - getWalletAmount(model, order, offer.price),
        },
      ]
    );
  },

  advanceStatus({model}, {targetIndex}) {
    const order = pickElement(model.orders.filter(isActive), targetIndex);
    return (
      order?.offer && [
        order.offer.driverId,
        {
          orderId: order.id,
          expectedStatus: order.status,
          expectedStopSeq: order.status === 'in_progress' ? 2 : 1,
        },
      ]
    );
  },

  cancelOrder({model, agentId}, {targetIndex, variantIndex, amount}) {
    const order = pickElement(
      amount % 3 === 0 ? model.orders : model.orders.filter(isActive),
      targetIndex,
    );
    return (
      order && [
        pickElement(
          [
            order.customerId,
            order.offer?.driverId ?? agentId,
            order.customerId,
            agentId,
          ],
          variantIndex,
        ),
        {
          orderId: order.id,
          expectedOfferId: order.offer?.id ?? null,
          expectedFee: pickElement([10_00, 10_00, 0], variantIndex),
          reason: 'other',
        },
      ]
    );
  },

  agentRefund(simulation, {targetIndex, variantIndex, amount}) {
    const order = pickElement(
      simulation.model.orders.filter(
        ({offer, status}) => offer && status !== 'assigned',
      ),
      targetIndex,
    );
    const remainder = order && order.paidAmount - order.refundedAmount;
    return (
      order && [
        simulation.agentId,
        {
          ...createKey(simulation),
          orderId: order.id,
          expectedStatus: order.status,
          expectedRefundedAmount: order.refundedAmount,
          amount: pickElement(
            [amount, 5_00, remainder, remainder + 1, order.walletAmount],
            variantIndex,
          ),
          reason: 'Complaint',
        },
      ]
    );
  },

  expireOrders: ({agentId}) => [agentId, {}],
};

/** An operation without a target falls back to an earlier step of an order's life; the default is acceptOffer. */
const FALLBACK_NAMES: Record<string, Command['name']> = {
  acceptOffer: 'createOffer',
  createOffer: 'createOrder',
};

function resolveOperation(
  simulation: Simulation,
  operation: Operation,
): Command | undefined {
  const {name, targetIndex, variantIndex} = operation;
  if (name === 'repeat') {
    const startIndex = pickElement([-1, -8, 0], variantIndex);
    return pickElement(simulation.history.slice(startIndex), targetIndex);
  }
  const call = BUILDERS[name](simulation, operation);
  return call ? {callerId: call[0], name, input: call[1]} : undefined;
}

export function buildCommand(
  simulation: Simulation,
  operation: Operation,
): Command {
  const fallbackName = FALLBACK_NAMES[operation.name] ?? 'acceptOffer';
  return (
    resolveOperation(simulation, operation) ??
    buildCommand(simulation, {...operation, name: fallbackName})
  );
}
