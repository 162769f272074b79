export const offers = {
  title: 'Choose your captain',
  timeLeft: '{{time}} left',
  waitingTitle: 'Asking captains nearby',
  waitingBody: 'Offers appear here as they come in.',
  sortBy: 'Sort offers',
  sort: {price: 'Lowest price', eta: 'Fastest', rating: 'Top rated'},
  highlight: {price: 'Best price', eta: 'Fastest', rating: 'Top rated'},
  accept: 'Accept',
  acceptLabel: 'Accept {{name}} for {{price}}',
  priceIsFinal: 'Every price is final, with all fees included',
  yourDriver: 'Your captain',
  reopened:
    '{{name}} had to cancel. You weren’t charged, and your request is live again.',
  reopenedWithRelease:
    '{{name}} had to cancel. All {{amount}} is back in your wallet and your request is live again.',
  expiredTitle: 'Your request expired',
  expiredWithoutOffers: 'No captain sent a price in time. You weren’t charged.',
  expiredWithOffers:
    'The time to choose an offer ran out. You weren’t charged.',
  postAgain: 'Post again',
  held: 'Held from your wallet',
  cash: 'Cash on delivery',
  cash_ride: 'Cash on arrival',
  finalPrice: 'Final price',
  policy:
    'Cancel free until your captain reaches the pickup. After that the fee is {{fee}}.',
  walletShort: 'Your wallet has only {{amount}} available.',
  topUp: 'Top up',
  payRestInCash: 'Pay the rest in cash',
  acceptFor: 'Accept for {{price}}',
  unavailable: 'This offer is no longer available. Nothing was held.',
  seeOthers: 'See other offers',
};
