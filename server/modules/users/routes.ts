import { userEndpoints } from '@/domain/users/endpoints';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';

import { listUsers } from './queries';
import { createUser, updateUser } from './service';

export const userRoutes = [
  defineRoute(userEndpoints.listUsers, ({ db }, { query }) => listUsers(db, query)),
  defineCommand(userEndpoints.createUser, (tx, { body }) => createUser(tx, body)),
  defineCommand(userEndpoints.updateUser, (tx, { params, body }) => updateUser(tx, params.id, body)),
];
