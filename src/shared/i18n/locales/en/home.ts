export const home = {
  title: 'What do you need, {{name}}?',
  subtitle: 'Captains nearby send you their price.',
  walletLabel: 'Wallet balance {{amount}}',
  serviceHint: {
    delivery: 'Collect my order',
    purchase: 'Shop and deliver',
    parcel: 'Send a package',
    ride: 'Take me there',
  },
  activeOrders: 'Active orders',
  showAllOrders: 'Pull up to see all {{orderCount}}',
  destination: 'To {{address}}',
  location: {
    undetermined: 'Share your location to set addresses faster.',
    denied: 'Location is off. You can still pick addresses by hand.',
    unavailable: 'We can’t find you. You can still pick addresses by hand.',
    outside: 'You’re outside our map. You can still order for addresses on it.',
  },
  locationAction: {undetermined: 'Allow', denied: 'Settings'},
};
