import type { Page } from 'playwright-core';

import type { ScenarioStep } from './scenario';

/** A string matches part of the label. Of several matches it presses the last, which is a sheet's. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

/** For a chip, a segment or an option of a sheet. */
export function selectOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name }).last().click();
}

export function toggleSwitch(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('switch', { name }).last().click();
}

/** Sets the DateTimeButton with `label` to a YYYY-MM-DD or HH:mm value. */
export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}, `));
  await page.getByLabel('Picker value').fill(value);
  await pressButton(page, 'Confirm value');
}

/** Returns a step that presses the buttons labelled by the translation `keys`, in order. */
export function buildPressStep(...keys: string[]): ScenarioStep {
  return async (page, translate) => {
    for (const key of keys) await pressButton(page, translate(key));
  };
}
