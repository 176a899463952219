export const TEST_PASSWORD = 'leadlark-dev';

export const TEST_LOGINS = {
  owner: {
    email: 'owner@example.com',
    displayName: 'Anita Deshmukh',
    description: 'owner of Suryodaya Solar',
  },
  manager: { email: 'manager@example.com', displayName: 'Vikram Joshi', description: 'manager' },
  agent: { email: 'agent@example.com', displayName: 'Sneha Patil', description: 'agent' },
  secondAgent: { email: 'agent2@example.com', displayName: 'Imran Shaikh', description: 'agent' },
  consultant: {
    email: 'solo@example.com',
    displayName: 'Meera Nair',
    description: 'solo consultant',
  },
};
