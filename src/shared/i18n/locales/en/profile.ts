export const profile = {
  edit: 'Name and photo',
  driverPhotoHint: 'Customers see your photo on your offers.',
  language: 'Language',
  languageName: {ar: 'العربية', en: 'English'},
  rating: 'Your rating',
  noRatings: 'No ratings yet',
  ratingCount_one: '{{count}} rating',
  ratingCount_other: '{{count}} ratings',
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Bikam?',
    body: 'You’ll need a new code to sign back in.',
    cancel: 'Stay signed in',
    goesOffline:
      'You’ll go offline, and any offers you’ve sent will be withdrawn.',
    unsentMessages_one:
      '{{count}} chat message hasn’t been sent yet. Signing out deletes it.',
    unsentMessages_other:
      '{{count}} chat messages haven’t been sent yet. Signing out deletes them.',
    blockedTitle: 'You can’t sign out yet',
    blocker: {
      activeOrder:
        'A customer is waiting for you. Finish or cancel your active order first.',
      noConnection:
        'We need a connection to take you offline, so that no customer accepts your offer after you leave.',
    },
  },
  deletion: {
    title: 'Delete account',
    effectsTitle: 'What happens',
    effect: {
      personalData: {
        title: 'Your details are erased',
        body: 'Your name, number and photo are removed for good.',
      },
      records: {
        title: 'Your history closes',
        body: 'We keep order and payment records without your name. You won’t be able to open them.',
      },
      phone: {
        title: 'You can start again',
        body: 'Your number can sign up later as a new account.',
      },
    },
    blocker: {
      unfinishedOrder: {
        title: 'You have an unfinished order',
        body: 'Finish or cancel it before you delete your account.',
        action: 'Open the order',
      },
      pendingTopUp: {
        title: 'A top-up is still pending',
        body: 'Check it in your wallet before you delete your account.',
        action: 'Open the wallet',
      },
    },
    lostBalance: 'You’ll lose the {{amount}} in your wallet',
    lostBalanceBody:
      'Spend it first, or ask support about it before you delete.',
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmBody: 'This can’t be undone.',
    confirm: 'Delete for good',
    cancel: 'Keep my account',
  },
};
