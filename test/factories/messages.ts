/** A message from the customer of `buildAssignedOrder`, before it is queued. */
export function buildNewMessage(id, overrides = {}) {
  return {
    id,
    orderId: 'order-1',
    customerId: 'customer-1',
    driverId: 'driver-1',
    senderId: 'customer-1',
    text: id,
    ...overrides,
  };
}
