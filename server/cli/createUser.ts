import { parseArgs } from 'node:util';

import { createUserSchema } from '@/domain/users/schemas';
import { migrateDatabase } from '@/server/db/migrate';
import { createDatabase } from '@/server/db/pool';
import { parseInput } from '@/server/http/requestInput';
import { insertUser } from '@/server/modules/users/service';

import { readOrGeneratePassword } from './passwordInput';
import { runDatabaseProgram } from './program';

await runDatabaseProgram(async (pool) => {
  const { values } = parseArgs({
    options: {
      username: { type: 'string' },
      name: { type: 'string' },
      role: { type: 'string' },
      'password-stdin': { type: 'boolean' },
      temporary: { type: 'boolean' },
    },
  });
  const password = await readOrGeneratePassword(values['password-stdin']);
  const input = parseInput(
    createUserSchema,
    { ...values, password, isPasswordTemporary: values.temporary },
    'arguments',
  );

  await migrateDatabase(pool);
  const user = await insertUser(createDatabase(pool), input);
  console.log(`Created ${user.role} ${user.username}.`);
  if (!values['password-stdin']) console.log(`Password: ${password}`);
});
