export const newRequest = {
  title: 'New request',
  submit: 'Get offers',
  serviceLabel: 'Service',
  stopCount: '{{stopCount}} of {{maxStopCount}}',
  emptyStop: {
    pickup: 'Where from?',
    dropoff: 'Where to?',
  },
  missingAddress: 'Choose an address for this stop.',
  addStop: 'Add a stop: {{kind}}',
  description: {
    label: 'What is it? (optional)',
    placeholder: 'Food order, documents, keys…',
  },
  purchase: {
    title: 'Shopping list',
    item: 'Item {{number}}',
    itemPlaceholder: 'Item and quantity',
    addItem: 'Add an item',
    removeItem: 'Remove item {{number}}',
    goodsEstimate: 'Goods cost, about',
    hint: 'Every offer includes the goods, so you pay one price.',
  },
  parcel: {
    size: 'Parcel size',
    sizeHint: {
      small: 'Fits in a backpack.',
      medium: 'Fits on a car seat.',
      large: 'Needs a car boot or a van.',
    },
    photo: 'Photo (optional)',
  },
  passengers: 'Passengers',
  payment: {
    title: 'Payment',
    available: '{{amount}} available',
    walletAmount: 'From wallet, up to',
    hint: {
      wallet_full:
        'Nothing is held until you accept an offer. If your wallet falls short, you can top up or pay the rest in cash.',
      wallet_partial:
        'You pay the rest in cash. Nothing is held until you accept an offer.',
      cash: 'You pay your captain the agreed price at the last stop.',
    },
    topUp: 'Top up your wallet',
  },
};
