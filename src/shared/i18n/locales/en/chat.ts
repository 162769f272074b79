export const chat = {
  message: 'Message',
  send: 'Send',
  offline: 'No connection. Messages send when you’re back.',
  readOnly: 'This chat has ended. You can still read it.',
  emptyTitle: 'No messages',
  emptyCustomer:
    'Tell your captain anything that helps, like a landmark or the floor.',
  emptyDriver: 'Let the customer know where you are with one tap.',
  emptyInactive: 'Chat is open only while a captain is on the order.',
  status: {pending: 'Pending', sent: 'Sent', read: 'Read', failed: 'Not sent'},
  quickReplies: {
    onMyWay: 'On my way',
    arrived: 'I’m here',
    callMe: 'Please call',
  },
};
