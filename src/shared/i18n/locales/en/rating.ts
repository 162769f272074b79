export const rating = {
  skip: 'Skip',
  question: 'How was {{name}}?',
  starsLabel: 'Your rating',
  starLabels: {
    none: 'Tap a star',
    veryBad: 'Very bad',
    bad: 'Not good',
    okay: 'Okay',
    good: 'Very good',
    excellent: 'Excellent',
  },
  comment: 'Add a comment (optional)',
  submit: 'Send rating',
  walletAmount: 'From your wallet',
  cashAmount: 'In cash',
  total: 'You paid',
};
