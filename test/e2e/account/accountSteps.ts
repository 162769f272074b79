import {readSignInCode, type Page} from '../support';

export async function submitPhone(page: Page, typedPhone: string) {
  await page.getByLabel('Mobile number').fill(typedPhone);
  await page.getByRole('button', {name: 'Send code'}).click();
}

export async function enterSentCode(page: Page, e164Phone: string) {
  await page.getByLabel('Sign-in code').fill(await readSignInCode(e164Phone));
}

export async function signIn(page: Page, e164Phone: string) {
  await submitPhone(page, e164Phone);
  await enterSentCode(page, e164Phone);
}

/** A customer opens Profile from a button on Home, and the other roles from a tab. */
export async function openProfile(page: Page, name = 'Profile') {
  await page
    .getByRole('button', {name})
    .or(page.getByRole('tab', {name}))
    .click();
}

export async function signOut(page: Page) {
  await openProfile(page);
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await page.getByLabel('Mobile number').waitFor();
}
