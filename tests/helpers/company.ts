import { mapValues } from 'es-toolkit';
import type { Pool } from 'pg';

import { hashPassword } from '@/server/modules/auth/passwords';

import { createHttpClient, type ApiTarget } from './httpClient';

export const TEST_PASSWORD = 'pallet-ramp-4471';

export const TEST_WAREHOUSE = {
  name: 'Main warehouse',
  address: '1 Feeder Road, Bristol BS2 0SB',
  lat: 51.4495,
  lng: -2.5743,
  type: 'warehouse',
};

/** Returns an HTTP client that also carries the session's `token` and `user`. */
function createSessionClient(target: ApiTarget, { token, user }) {
  return { ...createHttpClient(target, token), token, user };
}

export async function signInClient(target: ApiTarget, username: string, password = TEST_PASSWORD) {
  const session = await createHttpClient(target).post('/auth/login', { username, password });
  return createSessionClient(target, session);
}

function createUser(manager, homeLocationId: string, role: string, username: string, name: string) {
  return manager.post('/users', { username, name, role, password: TEST_PASSWORD, homeLocationId });
}

/** Creates the clients of a company whose users are signed in. `sessions` holds a session per role. */
export function connectTestCompany(target: ApiTarget, pool: Pool, { location, sessions }) {
  const { manager, warehouse, driver, office } = mapValues(sessions, (session) =>
    createSessionClient(target, session),
  );

  async function createUserClient(role: string, username: string, name = username) {
    await createUser(manager, location.id, role, username, name);
    return signInClient(target, username);
  }

  const anonymous = createHttpClient(target);
  return { ...target, pool, location, manager, warehouse, driver, office, anonymous, createUserClient };
}

/** Signs in the users of a database that `createTestCompany` has set up. */
export async function signInTestCompany(target: ApiTarget, pool: Pool, signedInManager?) {
  const [manager, warehouse, driver, office] = await Promise.all([
    signedInManager ?? signInClient(target, 'manager'),
    signInClient(target, 'warehouse'),
    signInClient(target, 'driver'),
    signInClient(target, 'office'),
  ]);
  const { items: locations } = await manager.get('/locations');
  const location = locations.find(({ id }) => id === warehouse.user.homeLocationId);
  manager.user.homeLocationId = location.id;
  return connectTestCompany(target, pool, { location, sessions: { manager, warehouse, driver, office } });
}

/** Sets up one warehouse and one signed-in user per role, whose username is the role. */
export async function createTestCompany(target: ApiTarget, pool: Pool) {
  await pool.query(
    `insert into users (username, name, role, password_hash) values ('manager', $1, 'manager', $2)`,
    ['Maya Okafor', await hashPassword(TEST_PASSWORD)],
  );
  const manager = await signInClient(target, 'manager');
  const location = await manager.post('/locations', TEST_WAREHOUSE);
  await Promise.all([
    createUser(manager, location.id, 'warehouse', 'warehouse', 'Will Hartley'),
    createUser(manager, location.id, 'driver', 'driver', 'Dana Petrova'),
    createUser(manager, location.id, 'office', 'office', 'Omar Farouk'),
  ]);
  return signInTestCompany(target, pool, manager);
}

export type TestCompany = Awaited<ReturnType<typeof createTestCompany>>;
