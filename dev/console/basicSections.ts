import { html } from 'hono/html';
import { z } from 'zod';

import { FAULT_MODES, type FaultState } from '@/dev/faults';
import { TEST_LOGIN_PASSWORD, testLogins } from '@/dev/testLogins';

import { renderChoices, type ConsoleSection } from './page';

export const loginSection: ConsoleSection = {
  title: 'Test logins',
  renderContent: () =>
    html`<p>Every password is <code>${TEST_LOGIN_PASSWORD}</code>.</p>
      <table>
        ${Object.entries(testLogins).map(
          ([username, { name, role }]) =>
            html`<tr>
              <td><code>${username}</code></td>
              <td>${name}</td>
              <td>${role}</td>
            </tr>`,
        )}
      </table>`,
};

export function createFaultSection(state: FaultState): ConsoleSection {
  return {
    title: 'API faults',
    renderContent: () => renderChoices(FAULT_MODES, state.mode),
    handleSubmit: ({ choice }) => {
      state.mode = z.enum(FAULT_MODES).parse(choice);
    },
  };
}

export function createResetSection(resetSeed: () => Promise<void>): ConsoleSection {
  return {
    title: 'Seed',
    renderContent: () =>
      html`<p>Deletes everything in the dev database and seeds it again. Everyone is signed out.</p>
        ${renderChoices(['Reset the seed'])}`,
    handleSubmit: resetSeed,
  };
}
