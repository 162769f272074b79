import type {Page} from '@playwright/test';

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', {name}).first().click();
}

/** The library's stars have no role or name, so they are located by index. */
export function selectStars(page: Page, starCount: number) {
  return page
    .getByRole('slider')
    .locator('[tabindex]')
    .nth(starCount - 1)
    .click();
}
