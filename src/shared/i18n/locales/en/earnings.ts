export const earnings = {
  periodLabel: 'Period',
  period: {today: 'Today', week: 'This week', month: 'This month'},
  orderCount_one: '{{count}} order',
  orderCount_other: '{{count}} orders',
  cash: 'Collected in cash',
  wallet: 'Paid by wallet',
  earned: 'You earned',
  walletPayout: 'Bikam pays you the wallet part separately.',
  cancelledOrder:
    'This order was cancelled, so it isn’t part of your earnings.',
  weekday: {
    saturday: 'Sat',
    sunday: 'Sun',
    monday: 'Mon',
    tuesday: 'Tue',
    wednesday: 'Wed',
    thursday: 'Thu',
    friday: 'Fri',
  },
  emptyTitle: 'No earnings yet',
  emptyBody: 'Complete your first order and you’ll see what you earned here.',
};
