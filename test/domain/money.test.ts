import {getCancellationOutcome} from '@domain/cancellation';
import {calculatePaymentSplit} from '@domain/paymentSplit';
import {getRefundTerms} from '@domain/refund';
import {
  applyLedgerEntry,
  calculateAvailableAmount,
  calculateDebt,
} from '@domain/wallet';

describe('getCancellationOutcome', () => {
  it.each([
    ['open', 'customer', 'cancelled', 0, 0],
    ['open', 'agent', 'cancelled', 0, 0],
    ['assigned', 'customer', 'cancelled', 150_00, 0],
    ['assigned', 'driver', 'open', 150_00, 0],
    ['assigned', 'agent', 'cancelled', 150_00, 0],
    ['driver_arriving', 'customer', 'cancelled', 150_00, 10_00],
    ['driver_arriving', 'driver', 'open', 150_00, 0],
    ['driver_arriving', 'agent', 'cancelled', 150_00, 0],
  ] as const)(
    'in %s by the %s gives %s, releases %i and charges %i',
    (status, role, nextStatus, releasedAmount, fee) => {
      expect(
        getCancellationOutcome({status, walletAmount: 150_00}, role),
      ).toEqual({kind: 'allowed', nextStatus, releasedAmount, fee});
    },
  );

  describe.each(['customer', 'driver', 'agent'] as const)('by the %s', role => {
    it.each([
      ['in_progress', 'agent_required'],
      ['delivered', 'agent_required'],
      ['cancelled', 'already_ended'],
      ['expired', 'already_ended'],
    ] as const)('in %s is %s', (status, kind) => {
      expect(
        getCancellationOutcome({status, walletAmount: 150_00}, role),
      ).toEqual({kind});
    });
  });
});

it.each([
  ['cash', 250_00, 0, 0, 250_00],
  ['wallet_partial', 250_00, 0, 150_00, 100_00],
  ['wallet_partial', 120_00, 0, 120_00, 0],
  ['wallet_partial', 250_00, 160_00, 40_00, 210_00],
  ['wallet_full', 180_00, 0, 180_00, 0],
  ['wallet_full', 250_00, 0, 200_00, 50_00],
  ['wallet_full', 250_00, 210_00, 0, 250_00],
] as const)(
  'calculatePaymentSplit splits %s, price=%i, held=%i of 200 EGP into %i and %i',
  (paymentMode, price, held, walletAmount, cashAmount) => {
    expect(
      calculatePaymentSplit(
        {paymentMode, requestedWalletAmount: 150_00},
        price,
        {balance: 200_00, held},
      ),
    ).toEqual({walletAmount, cashAmount});
  },
);

describe('getRefundTerms', () => {
  const walletAmount = 150_00;

  it.each([
    [
      'in_progress',
      0,
      0,
      {cancelsOrder: true, minAmount: 0, maxAmount: 150_00},
    ],
    [
      'delivered',
      250_00,
      200_00,
      {cancelsOrder: false, minAmount: 1, maxAmount: 50_00},
    ],
    [
      'cancelled',
      10_00,
      0,
      {cancelsOrder: false, minAmount: 1, maxAmount: 10_00},
    ],
  ] as const)(
    'in %s with paidAmount=%i and refundedAmount=%i gives %j',
    (status, paidAmount, refundedAmount, expectedTerms) => {
      expect(
        getRefundTerms({status, walletAmount, paidAmount, refundedAmount}),
      ).toEqual(expectedTerms);
    },
  );

  it.each(['open', 'assigned', 'driver_arriving', 'expired'] as const)(
    'allows no refund in %s',
    status => {
      expect(
        getRefundTerms({
          status,
          walletAmount,
          paidAmount: 0,
          refundedAmount: 0,
        }),
      ).toBeNull();
    },
  );
});

it.each([
  ['topup', null, 10, 210, 50],
  ['refund', null, 10, 210, 50],
  ['adjustment', null, -10, 190, 50],
  ['hold', null, 10, 200, 60],
  ['release', null, 10, 200, 40],
  ['charge', 'order', 10, 190, 40],
  ['charge', 'cancellation_fee', 10, 190, 50],
] as const)(
  'applyLedgerEntry with %s (%s) of %i turns balance 200, held 50 into %i, %i',
  (type, chargeKind, amount, balance, held) => {
    expect(
      applyLedgerEntry({balance: 200, held: 50}, {type, chargeKind, amount}),
    ).toEqual({balance, held});
  },
);

it.each([
  [200, 150, 50, 0],
  [-10, 0, 0, 10],
  [190, 200, 0, 10],
])(
  'a wallet with balance=%i and held=%i has %i available and a debt of %i',
  (balance, held, expectedAvailable, expectedDebt) => {
    expect(calculateAvailableAmount({balance, held})).toBe(expectedAvailable);
    expect(calculateDebt({balance, held})).toBe(expectedDebt);
  },
);
