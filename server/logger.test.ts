import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { createLogger } from './logger';

test('a logged error keeps its cause and loses bound parameters, row details and request headers', () => {
  const lines: string[] = [];
  const logger = createLogger('error', { write: (line) => lines.push(line) });
  const cause = Object.assign(new Error('check constraint failed'), {
    code: '23514',
    detail: 'Failing row contains (Ada Byrne)',
    config: { headers: { authorization: 'Ada-secret' } },
  });
  logger.error({ error: new DrizzleQueryError('insert into customers values ($1)', ['Ada Byrne'], cause) });
  expect(JSON.parse(lines[0]).error).toMatchObject({
    code: '23514',
    query: 'insert into customers values ($1)',
  });
  expect(lines[0]).not.toContain('Ada');
});
