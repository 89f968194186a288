// Finding things as a person does: by role and name, or by the words in view.
import { expect, type Locator, type Page } from '@playwright/test';

type Within = Page | Locator;

export const field = (within: Within, name: string) => within.getByRole('textbox', { name, exact: true });

export const button = (within: Within, name: string | RegExp) => within.getByRole('button', { name, exact: true });

export const press = (within: Within, name: string | RegExp) => button(within, name).click();

export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

/** Screens further down the stack stay in the page, hidden, so only what is in view counts. */
export const inView = (within: Within, text: string | RegExp) =>
  within.getByText(text, { exact: true }).filter({ visible: true });

export const see = (within: Within, text: string | RegExp) => expect(inView(within, text).first()).toBeVisible();
