export const account = {
  title: 'Welcome to Bikam',
  roleTitle: 'How will you use Bikam?',
  roleDescription: {
    customer: 'Ask for a delivery or a ride, and pick your price.',
    driver: 'See requests near you, and name your price.',
  },
  nameLabel: 'Your name',
  nameHint: {
    customer: 'Your captain sees it once you accept their offer.',
    driver: 'Customers see it on your offers.',
  },
  vehicleTitle: 'Your vehicle',
  plateLabel: 'Plate number',
  plateHint: 'The letters and digits, as they are on the plate.',
  approvalNote: 'Our team approves every captain before their first order.',
  signedInAs: 'You’re signing up with {{phone}}',
  useAnotherNumber: 'Use another number',
  create: 'Create account',
};
