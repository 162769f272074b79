import {expect, type Locator} from '@playwright/test';

/** Compares by screen position, because FlashList recycles rows and their DOM order is arbitrary. */
export async function expectRowOrder(rows: Locator, expectedTexts: string[]) {
  await expect
    .poll(() =>
      rows.evaluateAll(elements =>
        elements
          .sort(
            (a, b) =>
              a.getBoundingClientRect().top - b.getBoundingClientRect().top,
          )
          .map(element => element.textContent),
      ),
    )
    .toEqual(expectedTexts.map(text => expect.stringContaining(text)));
}
