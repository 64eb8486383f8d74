import type { Role } from '@/domain/auth/permissions';

export const TEST_LOGIN_PASSWORD = 'loadbay-dev-login';

/** The seeded users, by username. */
export const testLogins = {
  manager: { name: 'Maya Okafor', role: 'manager' },
  office: { name: 'Omar Farouk', role: 'office' },
  warehouse: { name: 'Will Hartley', role: 'warehouse' },
  driver: { name: 'Dana Petrova', role: 'driver' },
  driver2: { name: 'Leo Marchetti', role: 'driver' },
} satisfies Record<string, { name: string; role: Role }>;

export type TestUsername = keyof typeof testLogins;
