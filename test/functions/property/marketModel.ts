// An in-memory statement of the money rules. It imports nothing from domain/ or functions/.

export interface Command {
  callerId: string;
  name: keyof typeof RULES;
  input: CommandInput;
}

export interface CommandInput {
  idempotencyKey?: string;
  orderId?: string;
  offerId?: string;
  userId?: string;
  amount?: number;
  price?: number;
  paymentMode?: string;
  requestedWalletAmount?: number;
  expectedCashAmount?: number;
  expectedOfferId?: string | null;
  expectedFee?: number;
  expectedStatus?: string;
  expectedRefundedAmount?: number;
}

export interface ModelOffer {
  id: string;
  orderId: string;
  driverId: string;
  price: number;
}

export interface ModelOrder {
  id: string;
  customerId: string;
  status: string;
  walletLimit: number;
  offer: ModelOffer | null;
  walletAmount: number;
  paidAmount: number;
  refundedAmount: number;
  cancelledDriverIds: string[];
}

export interface Model {
  balances: Record<string, number>;
  orders: ModelOrder[];
  pendingOffers: ModelOffer[];
  usedKeys: Set<string>;
}

/** A rule reads only the fields that its own command has. */
interface RuleArguments extends Required<CommandInput> {
  callerId: string;
  /** The id that the real handler gave to a new order or offer. */
  createdId: string;
  order: ModelOrder;
}

const PROGRESSION = ['assigned', 'driver_arriving', 'in_progress', 'delivered'];

export function isActive(order: ModelOrder) {
  return PROGRESSION.slice(0, 3).includes(order.status);
}

export function getHeldAmount(model: Model, customerId: string) {
  return model.orders
    .filter(order => order.customerId === customerId && isActive(order))
    .reduce((sum, order) => sum + order.walletAmount, 0);
}

function getAvailableAmount(model: Model, customerId: string) {
  return Math.max(
    0,
    model.balances[customerId] - getHeldAmount(model, customerId),
  );
}

export function getWalletAmount(
  model: Model,
  order: ModelOrder,
  price: number,
) {
  return Math.min(
    order.walletLimit,
    price,
    getAvailableAmount(model, order.customerId),
  );
}

function removeOffers(model: Model, predicate: (offer: ModelOffer) => boolean) {
  model.pendingOffers = model.pendingOffers.filter(offer => !predicate(offer));
}

function chargeOrder(model: Model, order: ModelOrder, amount: number) {
  model.balances[order.customerId] -= amount;
  order.paidAmount += amount;
}

/** Each rule returns whether the call succeeds, and changes the model only if it does. */
const RULES = {
  topUp(model, {callerId, amount}) {
    model.balances[callerId] += amount;
    return true;
  },

  adjustWallet(model, {userId, amount}) {
    if (-amount > getAvailableAmount(model, userId)) {
      return false;
    }
    model.balances[userId] += amount;
    return true;
  },

  createOrder(
    model,
    {callerId, createdId, paymentMode, requestedWalletAmount},
  ) {
    const unfinishedOrders = model.orders.filter(
      order =>
        order.customerId === callerId &&
        (order.status === 'open' || isActive(order)),
    );
    if (unfinishedOrders.length === 5) {
      return false;
    }
    const walletLimits = {
      cash: 0,
      wallet_partial: requestedWalletAmount,
      wallet_full: Infinity,
    };
    model.orders.push({
      id: createdId,
      customerId: callerId,
      status: 'open',
      walletLimit: walletLimits[paymentMode],
      offer: null,
      walletAmount: 0,
      paidAmount: 0,
      refundedAmount: 0,
      cancelledDriverIds: [],
    });
    return true;
  },

  createOffer(model, {callerId, createdId, order, price}) {
    const isRefused =
      order.status !== 'open' ||
      order.cancelledDriverIds.includes(callerId) ||
      model.orders.some(
        other => isActive(other) && other.offer?.driverId === callerId,
      ) ||
      model.pendingOffers.some(
        offer => offer.orderId === order.id && offer.driverId === callerId,
      );
    if (!isRefused) {
      model.pendingOffers.push({
        id: createdId,
        orderId: order.id,
        driverId: callerId,
        price,
      });
    }
    return !isRefused;
  },

  withdrawOffer(model, {order, offerId}) {
    removeOffers(model, offer => offer.id === offerId);
    return order.offer?.id !== offerId;
  },

  acceptOffer(model, {order, offerId, expectedCashAmount}) {
    const offer = model.pendingOffers.find(({id}) => id === offerId);
    if (!offer) {
      return order.offer?.id === offerId;
    }
    const walletAmount = getWalletAmount(model, order, offer.price);
    if (offer.price - walletAmount !== expectedCashAmount) {
      return false;
    }
    Object.assign(order, {status: 'assigned', offer, walletAmount});
    removeOffers(
      model,
      other => other.orderId === order.id || other.driverId === offer.driverId,
    );
    return true;
  },

  advanceStatus(model, {callerId, order, expectedStatus}) {
    const stepIndex = PROGRESSION.indexOf(order.status);
    if (order.offer?.driverId !== callerId) {
      return false;
    }
    if (order.status !== expectedStatus) {
      return stepIndex > PROGRESSION.indexOf(expectedStatus);
    }
    order.status = PROGRESSION[stepIndex + 1];
    if (order.status === 'delivered') {
      chargeOrder(model, order, order.walletAmount);
      order.paidAmount = order.offer.price;
    }
    return true;
  },

  cancelOrder(model, {callerId, order, expectedOfferId, expectedFee}) {
    if (
      order.cancelledDriverIds.includes(callerId) ||
      ['cancelled', 'expired'].includes(order.status)
    ) {
      return true;
    }
    const fee =
      callerId === order.customerId && order.status === 'driver_arriving'
        ? 10_00
        : 0;
    if (
      ['in_progress', 'delivered'].includes(order.status) ||
      (order.offer?.id ?? null) !== expectedOfferId ||
      fee > expectedFee
    ) {
      return false;
    }
    if (callerId === order.offer?.driverId) {
      Object.assign(order, {status: 'open', offer: null, walletAmount: 0});
      order.cancelledDriverIds.push(callerId);
    } else {
      order.status = 'cancelled';
      chargeOrder(model, order, fee);
      removeOffers(model, offer => offer.orderId === order.id);
    }
    return true;
  },

  agentRefund(model, {order, amount, expectedStatus, expectedRefundedAmount}) {
    const isInProgress = order.status === 'in_progress';
    const chargeAmount = isInProgress ? order.walletAmount : 0;
    if (
      !['in_progress', 'delivered', 'cancelled'].includes(order.status) ||
      order.status !== expectedStatus ||
      order.refundedAmount !== expectedRefundedAmount ||
      order.refundedAmount + amount > order.paidAmount + chargeAmount ||
      (amount === 0 && !isInProgress)
    ) {
      return false;
    }
    order.status = isInProgress ? 'cancelled' : order.status;
    chargeOrder(model, order, chargeAmount);
    order.refundedAmount += amount;
    model.balances[order.customerId] += amount;
    return true;
  },

  expireOrders(model) {
    for (const order of model.orders) {
      order.status = order.status === 'open' ? 'expired' : order.status;
    }
    model.pendingOffers = [];
    return true;
  },
} satisfies Record<string, (model: Model, args: RuleArguments) => boolean>;

/** Returns whether the command must succeed. */
export function applyCommand(
  model: Model,
  {callerId, name, input}: Command,
  createdId: string | undefined,
): boolean {
  if (input.idempotencyKey && model.usedKeys.has(input.idempotencyKey)) {
    return true;
  }
  const order = model.orders.find(({id}) => id === input.orderId);
  const args = {...input, callerId, createdId, order} as RuleArguments;
  const isSuccess = RULES[name](model, args);
  if (isSuccess && input.idempotencyKey) {
    model.usedKeys.add(input.idempotencyKey);
  }
  return isSuccess;
}
