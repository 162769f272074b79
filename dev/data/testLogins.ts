export interface TestLogin {
  id: string;
  phone: string;
  name: string;
  description: string;
}

/** The accounts that `npm run dev` seeds. */
export const TEST_LOGINS = {
  customer: {
    id: 'test-customer',
    phone: '+201000000001',
    name: 'Mariam Adel',
    description: 'Customer with a balance and past orders',
  },
  newCustomer: {
    id: 'test-new-customer',
    phone: '+201000000002',
    name: 'Omar Khaled',
    description: 'New customer',
  },
  driver: {
    id: 'test-driver',
    phone: '+201000000003',
    name: 'Mahmoud Samir',
    description: 'Approved driver with earnings',
  },
  unapprovedDriver: {
    id: 'test-unapproved-driver',
    phone: '+201000000004',
    name: 'Youssef Nabil',
    description: 'Driver waiting for approval',
  },
  agent: {
    id: 'test-agent',
    phone: '+201000000005',
    name: 'Nour Hassan',
    description: 'Support agent',
  },
} satisfies Record<string, TestLogin>;
