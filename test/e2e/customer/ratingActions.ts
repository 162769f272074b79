import type {Page} from '@playwright/test';

/** The library's stars have no role or name, so they are located by index. */
export function selectStars(page: Page, starCount: number) {
  return page
    .getByRole('slider')
    .locator('[tabindex]')
    .nth(starCount - 1)
    .click();
}
