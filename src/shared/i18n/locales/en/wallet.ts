export const wallet = {
  balance: 'Balance',
  available: '{{amount}} available',
  held: '{{amount}} held for your orders',
  debt: 'You owe {{amount}}. Your next top-up settles it.',
  emptyTitle: 'No transactions yet',
  emptyBody: 'Top up to pay for your orders without cash.',
  emptyAction: 'Add money',
  topUp: 'Top up',
  topUpAmount: 'Top up {{amount}}',
  topUpTitle: 'Top up your wallet',
  topUpRange: 'Any amount from {{minAmount}} to {{maxAmount}}',
  presets: 'Quick amounts',
  amount: 'Amount',
  debtFirst: 'The {{amount}} you owe comes out of it first',
  currentBalance: 'Your balance is {{amount}}',
  balanceAfter: 'Balance after top-up: {{amount}}',
  checkAgain: 'Check again',
  stillPending:
    'Still no answer on this payment. Check again in a little while.',
  result: {
    succeeded: {
      title: '{{amount}} added',
      body: 'Your wallet is topped up.',
    },
    failed: {
      title: 'The payment failed',
      body: 'You weren’t charged. Your balance is the same.',
    },
    cancelled: {
      title: 'Top-up cancelled',
      body: 'You weren’t charged. Your balance is the same.',
    },
    pending: {
      title: 'Waiting for the payment',
      body: 'We don’t know yet if your {{amount}} went through. Checking again never charges you twice.',
    },
  },
};
