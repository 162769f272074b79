export const notifications = {
  channelName: 'Orders and messages',
  requestNearby: {
    title: 'New request nearby',
    body: '{{service}}, {{distance}} away. Send your price.',
  },
  offerReceived: {
    title: 'New offer: {{amount}}',
    body: 'The captain can be there in {{duration}}.',
  },
  offerAccepted: {
    title: 'Your offer was accepted',
    body: 'Agreed at {{amount}}. Head to the pickup.',
  },
  status: {
    driver_arriving: {
      title: 'Your captain has arrived',
      title_ride: 'Your ride is here',
      body: 'They’re at the pickup now.',
    },
    in_progress: {
      title: 'Your order was picked up',
      title_ride: 'Your ride has started',
      body: 'Follow it live on the map.',
    },
    delivered: {
      title: 'Your order was delivered',
      title_ride: 'You’ve arrived',
      body: 'See your receipt and rate your captain.',
    },
    expired: {
      title: 'Your request expired',
      title_ride: 'Your ride request expired',
      body: 'You weren’t charged. You can post it again.',
    },
  },
  cancelledBy: {
    customer: {
      title: 'The customer cancelled',
      body: 'You’re free to take another request.',
    },
    driver: {
      title: 'Your captain cancelled',
      body: 'You weren’t charged. Your request is open for new offers.',
    },
    agent: {
      title: 'Support cancelled the order',
      body: 'Tap to see the details.',
    },
  },
  refundTitle: 'You got a refund',
  adjustmentTitle: 'Support adjusted your wallet',
  walletCredited: '{{amount}} was added to your wallet.',
  walletDebited: '{{amount}} was taken from your wallet.',
  message: {title: 'New message', body: 'Tap to read it and reply.'},
  ticketReply: {title: 'Support replied', body: 'Tap to read the reply.'},
  approved: {
    title: 'You’re approved',
    body: 'Go online to start getting requests.',
  },
  rejected: {
    title: 'Your account wasn’t approved',
    body: 'Contact support to find out why.',
  },
};
