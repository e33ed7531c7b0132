import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export function getButton(scope: Scope, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name });
}

export function getField(scope: Scope, name: string | RegExp) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getRadio(scope: Scope, name: string | RegExp) {
  return scope.getByRole('radio', { name, exact: true });
}

/** Matches text outside the inactive screens that the navigators keep mounted. */
export function getText(scope: Scope, text: string | RegExp) {
  return scope
    .getByText(text)
    .locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]')
    .filter({ visible: true })
    .first();
}
