import {getAuthCodeRef} from '../../functions/src/accounts/authCode';
import {
  captureScreen,
  db,
  expect,
  goOffline,
  goOnline,
  readSignInCode,
  test,
} from './support';

const PHONE = '+201012345678';
const KEYBOARD_HEIGHT = 280;

test('sign-in and new account', async ({openApp, t, sample, viewport}) => {
  const page = await openApp(null);
  const phoneField = page.getByLabel(t('signIn.phoneLabel'));
  const codeField = page.getByLabel(t('signIn.codeLabel'));
  const sendButton = page.getByRole('button', {name: t('signIn.sendCode')});

  async function captureAboveKeyboard(name: string) {
    await page.setViewportSize({
      ...viewport,
      height: viewport.height - KEYBOARD_HEIGHT,
    });
    await captureScreen(page, name);
    await page.setViewportSize(viewport);
  }

  async function captureAlert(name: string, text: string) {
    await expect(page.getByRole('alert')).toHaveText(text);
    await captureScreen(page, name);
  }

  await phoneField.fill('010 1234');
  await sendButton.click();
  await captureAlert(
    'sign-in-invalid',
    t('fieldErrors.phoneNotEgyptianMobile'),
  );
  await phoneField.fill('010 1234 5678');
  await captureScreen(page, 'sign-in');
  await captureAboveKeyboard('sign-in-keyboard');
  await goOffline(page);
  await captureScreen(page, 'sign-in-offline');
  await goOnline(page);

  await sendButton.click();
  await codeField.fill('482');
  await captureScreen(page, 'code');
  await codeField.fill('482913');
  await captureAlert(
    'code-incorrect',
    t('errors.CODE_INCORRECT', {attemptCount: 4}),
  );
  await captureAboveKeyboard('code-keyboard');
  const authCodeRef = getAuthCodeRef(db, PHONE);
  const authCode = (await authCodeRef.get()).data();
  await authCodeRef.set({...authCode, failedAttemptCount: 5});
  await codeField.fill('482914');
  await captureAlert('code-locked', t('errors.CODE_LOCKED'));
  await authCodeRef.set({...authCode, codeExpiresAt: 0});
  await codeField.fill('482915');
  await captureAlert('code-expired', t('errors.CODE_EXPIRED'));
  await authCodeRef.set(authCode);

  await codeField.fill(await readSignInCode(PHONE));
  await page.getByLabel(t('account.nameLabel')).fill(sample.names.driver);
  await captureScreen(page, 'new-account');
  await page.getByRole('radio', {name: t('common.role.driver')}).click();
  await page.getByRole('button', {name: t('account.create')}).click();
  await captureAlert('new-account-driver', t('fieldErrors.required'));
});
