import { mapValues } from 'es-toolkit';

import type { MarketplaceStandIn } from '@/dev/standIns/marketplace';
import { testLogins, type TestUsername } from '@/dev/testLogins';
import type { Endpoint, EndpointReply, EndpointRequest } from '@/domain/api/endpoint';
import { getBusinessDate } from '@/domain/company/businessDay';
import type { User } from '@/domain/users/schemas';
import type { ServerContext } from '@/server/context';
import { JsonText } from '@/server/db/json';
import { requireRecord } from '@/server/http/problems';
import { routes } from '@/server/modules';
import { getCompany } from '@/server/modules/company/queries';
import { userColumns } from '@/server/modules/users/queries';
import { users } from '@/server/modules/users/tables';

import { seedCustomers, seedLocations, type SeedLocationKey } from './companyData';

export interface SeedStandIns {
  marketplace: MarketplaceStandIn;
}

/** The seeded company, for the steps that add work to it. */
export interface SeedContext extends SeedStandIns {
  context: ServerContext;
  /** The company's business date. */
  today: string;
  users: Record<TestUsername, User>;
  locationIds: Record<SeedLocationKey, string>;
  getProductId: (sku: string) => string;
  /** Cycles through the seeded customers. */
  getCustomer: (customerIndex: number) => {
    customerId: string;
    shipAddress: string;
    lat: number;
    lng: number;
  };
  callAs: <E extends Endpoint>(
    username: TestUsername,
    endpoint: E,
    request: EndpointRequest<E>,
  ) => Promise<EndpointReply<E>>;
}

/** Runs an endpoint's validation and handler in this process, so that seeded records obey every rule. */
export async function callEndpoint<E extends Endpoint>(
  context: ServerContext,
  user: User,
  endpoint: E,
  request: EndpointRequest<E>,
): Promise<EndpointReply<E>> {
  const route = routes.find((candidate) => candidate.endpoint.name === endpoint.name);
  const { params, query, body }: { params?: unknown; query?: unknown; body?: unknown } = request;
  const reply = await requireRecord(route, 'route', endpoint.name).execute(context, {
    session: { id: user.id, user },
    input: {
      params: endpoint.params?.parse(params),
      query: endpoint.query?.parse(query),
      body: endpoint.body?.parse(body),
    },
    idempotency: null,
    clientAddress: '127.0.0.1',
  });
  return (reply instanceof JsonText ? reply.parseValue() : reply) as EndpointReply<E>;
}

function findRow<Row, Key extends keyof Row & string>(rows: Row[], key: Key, value: Row[Key]): Row {
  const row = rows.find((candidate) => candidate[key] === value);
  return requireRecord(row, `seeded record with ${key}`, String(value));
}

export async function loadSeedContext(context: ServerContext, standIns: SeedStandIns): Promise<SeedContext> {
  const { db } = context;
  const userRows = await db.select(userColumns).from(users);
  const locationRows = await db.query.locations.findMany();
  const productRows = await db.query.products.findMany();
  const customerRows = await db.query.customers.findMany();
  const usersByUsername = mapValues(testLogins, (_, username) => findRow(userRows, 'username', username));
  return {
    ...standIns,
    context,
    today: getBusinessDate(Date.now(), (await getCompany(db)).timeZone),
    users: usersByUsername,
    locationIds: mapValues(seedLocations, ({ name }) => findRow(locationRows, 'name', name).id),
    getProductId: (sku) => findRow(productRows, 'sku', sku).id,
    getCustomer: (customerIndex) => {
      const customer = seedCustomers[customerIndex % seedCustomers.length];
      const { fields, position } = requireRecord(customer, 'seeded customer', String(customerIndex));
      return {
        customerId: findRow(customerRows, 'name', fields.name).id,
        shipAddress: fields.defaultAddress,
        ...position,
      };
    },
    callAs: (username, endpoint, request) =>
      callEndpoint(context, usersByUsername[username], endpoint, request),
  };
}
