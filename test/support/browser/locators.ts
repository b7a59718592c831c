import type { Page } from 'playwright-core';

type Name = string | RegExp;

/** A page's controls, by their role and their whole accessible name. */
export function locators(page: Page) {
  const role = (kind: Parameters<Page['getByRole']>[0], name: Name) =>
    page.getByRole(kind, { name, exact: true });
  return {
    role,
    button: (name: Name) => role('button', name),
    field: (name: Name) => role('textbox', name),
    slider: (name: Name) => role('slider', name),
    toggle: (name: Name) => role('switch', name),
  };
}
