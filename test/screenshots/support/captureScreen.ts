import {expect, test, type Page} from '@playwright/test';

const ANIMATION_IDLE_MS = 300;
/** Bounds the wait on a screen with an endless animation. */
const ANIMATION_TIMEOUT_MS = 1_500;

/** Reanimated animates by writing styles, so its animations have ended when the DOM stops changing. */
function waitForAnimations(page: Page) {
  return page.evaluate(
    ([idleMs, timeoutMs]) =>
      new Promise<void>(resolve => {
        let idleTimer = setTimeout(finishWait, idleMs);
        const observer = new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(finishWait, idleMs);
        });
        function finishWait() {
          observer.disconnect();
          resolve();
        }
        observer.observe(document.body, {
          subtree: true,
          childList: true,
          attributes: true,
        });
        setTimeout(finishWait, timeoutMs);
      }),
    [ANIMATION_IDLE_MS, ANIMATION_TIMEOUT_MS],
  );
}

/** Writes `screenshots/<project>/<name>.png`. */
export async function captureScreen(page: Page, name: string) {
  await waitForAnimations(page);
  await expect(page.locator('[data-map-idle="false"]:visible')).toHaveCount(0);
  await page.screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
    animations: 'disabled',
  });
}
