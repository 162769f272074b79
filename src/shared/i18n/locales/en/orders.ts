export const orders = {
  active: 'Active',
  past: 'Past',
  emptyTitle: 'No orders yet',
  emptyBody: 'Say what you need, and captains nearby send you their price.',
  emptyAction: 'Make a request',
  rate: 'Rate {{name}}',
};
