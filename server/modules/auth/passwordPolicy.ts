import { once } from 'es-toolkit';

import type { User } from '@/domain/users/schemas';
import type { Database } from '@/server/db/pool';
import { createInputError } from '@/server/http/problems';
import { getCompany } from '@/server/modules/company/queries';

/** The affixes that an attacker adds to a context word: up to four digits or symbols, as in `loadbay2030`. */
const PREDICTABLE_AFFIX = /^\P{L}{0,4}$/u;

const loadCommonPasswords = once(async () => {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  return new Set(dictionary['passwords-common']);
});

/** Refuses a common password, and one that is little more than the user's, company's or app's name. */
export async function assertPasswordAllowed(
  db: Database,
  password: string,
  { username, name }: Pick<User, 'username' | 'name'>,
  field = 'password',
): Promise<void> {
  const text = password.normalize('NFKC').toLowerCase();
  if ((await loadCommonPasswords()).has(text) || /^(.{1,4})\1+$/su.test(text))
    throw createInputError([{ field, code: 'common_password', detail: 'is a commonly used password' }]);

  const contextWords = ['loadbay', username, name, (await getCompany(db)).name ?? ''].flatMap((phrase) => {
    const words = phrase.toLowerCase().split(/\s+/);
    return [...words, words.join(''), words.join(' ')];
  });
  if (contextWords.some((word) => PREDICTABLE_AFFIX.test(text.replaceAll(word, '')))) {
    const detail = 'is too similar to the username or to the name of the user, company or app';
    throw createInputError([{ field, code: 'predictable_password', detail }]);
  }
}

export function assertPasswordChanged(password: string, newPassword: string): void {
  if (password.normalize('NFKC') !== newPassword.normalize('NFKC')) return;
  throw createInputError([{ field: 'newPassword', code: 'unchanged_password', detail: 'equals password' }]);
}
