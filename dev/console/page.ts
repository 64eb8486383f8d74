import { Hono } from 'hono';
import { csrf } from 'hono/csrf';
import { html, raw } from 'hono/html';

import { darkColors, fixedColors } from '@/constants/colors';

export type Html = ReturnType<typeof html>;
type FormFields = Record<string, string>;

export interface ConsoleSection {
  title: string;
  renderContent: () => Html;
  /** Receives the section's form, including the `choice` of the pressed button. */
  handleSubmit?: (fields: FormFields) => void | Promise<void>;
}

const STYLE_SHEET = `
  body { max-width: 60rem; margin: 0 auto; padding: 1.25rem; background: ${darkColors.background}; color: ${darkColors.onBackground}; font: 16px/1.5 system-ui }
  form { margin: 1rem 0; padding: 1.25rem; border: 1px solid ${darkColors.outlineVariant}; border-radius: 24px; background: ${darkColors.elevation.level1} }
  h2 { margin: 0 0 .5rem; font-size: 1.25rem }
  a, code, summary { color: ${darkColors.primary}; cursor: pointer }
  td { padding-right: 1.5rem }
  button, select { max-width: 100%; min-height: 48px; margin: .25rem .5rem .25rem 0; padding: 0 1.25rem; border: 0; border-radius: 24px; font: inherit }
  button { background: ${darkColors.primaryContainer}; color: ${darkColors.onPrimaryContainer}; cursor: pointer }
  button[aria-pressed='true'] { background: ${darkColors.secondary}; color: ${darkColors.onSecondary} }
  figure { display: inline-block; margin: .5rem 2rem 2rem 0; padding: 1.5rem; border-radius: 12px; background: ${fixedColors.white}; color: ${fixedColors.ink} }
  figure svg { display: block; width: 9rem; margin-bottom: 1rem }`;

export function renderChoices(choices: readonly string[], selectedChoice?: string): Html {
  return html`<div>
    ${choices.map(
      (choice) =>
        html`<button name="choice" value="${choice}" aria-pressed="${String(choice === selectedChoice)}">
          ${choice}
        </button>`,
    )}
  </div>`;
}

/** Serves the console page, with one form per section. */
export function createConsoleRouter(webUrl: string, sections: readonly ConsoleSection[]): Hono {
  return new Hono()
    .use(csrf())
    .get('/', (http) =>
      http.html(
        html`<!doctype html>
          <html lang="en">
            <meta name="viewport" content="width=device-width, initial-scale=1" />
            <title>Loadbay dev console</title>
            <link rel="icon" href="data:," />
            <style>
              ${raw(STYLE_SHEET)}
            </style>
            <h1>Loadbay dev console</h1>
            <a href="${webUrl}" target="_blank">Open the app</a>
            ${sections.map(
              (section, sectionIndex) =>
                html`<form id="section-${sectionIndex}" method="post" action="/dev/sections/${sectionIndex}">
                  <h2>${section.title}</h2>
                  ${section.renderContent()}
                </form>`,
            )}
          </html>`,
      ),
    )
    .post('/sections/:sectionIndex', async (http) => {
      const sectionIndex = Number(http.req.param('sectionIndex'));
      await sections[sectionIndex]?.handleSubmit?.(await http.req.parseBody<FormFields>());
      return http.redirect(`/dev#section-${sectionIndex}`, 303);
    });
}
