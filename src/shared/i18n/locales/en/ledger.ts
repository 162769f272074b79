export const ledger = {
  type: {
    topup: 'Top-up',
    hold: 'Held',
    release: 'Released',
    charge: 'Paid from wallet',
    fee: 'Cancellation fee',
    refund: 'Refund from support',
    adjustment: 'Adjustment by support',
  },
  cause: {
    offer_accepted: 'offer accepted',
    delivered: 'order completed',
    customer_cancelled: 'order cancelled',
    driver_cancelled: 'captain cancelled',
    agent_cancelled: 'cancelled by support',
  },
  feeCause: 'captain at pickup',
  topUpStatus: {
    succeeded: 'Succeeded',
    failed: 'Failed, not charged',
    cancelled: 'Cancelled, not charged',
    pending: 'Pending',
  },
};
