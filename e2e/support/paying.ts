import type { Page } from '@playwright/test';
import { PIN } from '../../apps/server/test/firm.ts';
import { press } from './screen.ts';

export const US_BANK = { bankCode: '021000021', accountNumber: '123456789' };
export const ACH_ACCOUNT = {
  rail: 'nacha',
  bankCode: '011000015',
  accountNumber: '99887766',
  originatorId: '1234567890',
};

export async function enterPin(page: Page, pin = PIN) {
  for (const digit of pin) await press(page, digit);
}

/** From the scheduler's footer, through the confirming sheet and the PIN. */
export async function confirmRun(page: Page, review: string) {
  await press(page, review);
  await press(page, 'Confirm with PIN');
  await enterPin(page);
}
