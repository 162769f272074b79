import {expectRejection, setUpBackend} from '../support/assertions';
import {dumpDatabase, NOW_MS} from '../support/backend';
import {bindCaller, getOutcome} from '../support/clients';
import {startSignIn} from '../support/signIn';

jest.mock('firebase-functions/logger');

const backend = setUpBackend();
const call = bindCaller(backend, null);
const phone = '+201012345678';

function requestCodeAt(elapsedSeconds: number) {
  return call('requestCode', {phone}, {nowMs: NOW_MS + elapsedSeconds * 1000});
}

describe('requestCode', () => {
  async function requestFiveCodes() {
    for (const elapsedSeconds of [0, 60, 120, 180, 240]) {
      await requestCodeAt(elapsedSeconds);
    }
  }

  it.each([
    ['en', /^Your Bikam code is \d{6}\./],
    ['ar', /^رمز الدخول إلى بكام: \d{6}\./],
  ] as const)(
    'sends six digits in language=%s to the E.164 number',
    async (language, expectedText) => {
      const sendSms = jest.fn();

      const result = await call(
        'requestCode',
        {phone: '٠١٠ ١٢٣٤ ٥٦٧٨', language},
        {providers: {smsSender: {sendSms}}},
      );

      expect(result).toEqual({resendAfterSeconds: 60});
      expect(sendSms.mock.calls).toEqual([
        [phone, expect.stringMatching(expectedText)],
      ]);
    },
  );

  it('stores neither the code nor the number', async () => {
    const {code} = await startSignIn(backend, phone);

    const storedText = JSON.stringify(await dumpDatabase(backend));

    expect(storedText).toContain('codeHash');
    expect(storedText).not.toContain(`"${code}"`);
    expect(storedText).not.toContain('1012345678');
  });

  it('refuses a second code within 60 s', async () => {
    await requestCodeAt(0);

    await expectRejection(
      backend,
      'CODE_RESEND_TOO_SOON',
      () => requestCodeAt(45),
      {retryAfterSeconds: 15},
    );
  });

  it('refuses a sixth code within an hour', async () => {
    await requestFiveCodes();

    await expectRejection(
      backend,
      'CODE_RATE_LIMITED',
      () => requestCodeAt(600),
      {retryAfterSeconds: 3000},
    );
  });

  it('sends again an hour after the first of five codes', async () => {
    await requestFiveCodes();

    expect(await requestCodeAt(3600)).toEqual({resendAfterSeconds: 60});
  });

  it('allows an immediate retry after the SMS provider fails', async () => {
    const sendSms = () => Promise.reject(new Error('Provider timeout'));

    await expect(
      call('requestCode', {phone}, {providers: {smsSender: {sendSms}}}),
    ).rejects.toMatchObject({errorCode: 'SMS_DELIVERY_FAILED'});

    expect(await requestCodeAt(0)).toEqual({resendAfterSeconds: 60});
  });
});

describe('verifyCode', () => {
  it('returns a token for the user who owns the number', async () => {
    const {verifyCode, code} = await startSignIn(backend, phone);

    const uid = await verifyCode(code);

    expect((await backend.auth.getUser(uid)).phoneNumber).toBe(phone);
  });

  it('signs the same number in as the same user, with no wait in between', async () => {
    const first = await startSignIn(backend);
    const firstUid = await first.verifyCode(first.code);
    const second = await startSignIn(backend, first.phone);

    expect(await second.verifyCode(second.code)).toBe(firstUid);
  });

  it('reports the remaining attempts after a wrong code', async () => {
    const {verifyCode, wrongCode} = await startSignIn(backend);

    await expect(verifyCode(wrongCode)).rejects.toMatchObject({
      errorCode: 'CODE_INCORRECT',
      values: {remainingAttemptCount: 4},
    });
  });

  it.each([
    [4, 'ok'],
    [5, 'CODE_LOCKED'],
  ])(
    'answers the right code after %i wrong ones with %s',
    async (wrongCount, expectedOutcome) => {
      const {verifyCode, code, wrongCode} = await startSignIn(backend);
      for (let index = 0; index < wrongCount; index++) {
        await getOutcome(verifyCode(wrongCode));
      }

      expect(await getOutcome(verifyCode(code))).toBe(expectedOutcome);
    },
  );

  it.each([
    [299_999, 'ok'],
    [300_000, 'CODE_EXPIRED'],
  ])(
    'answers the right code after %i ms with %s',
    async (elapsedMs, expectedOutcome) => {
      const {verifyCode, code} = await startSignIn(backend);

      expect(
        await getOutcome(verifyCode(code, {nowMs: NOW_MS + elapsedMs})),
      ).toBe(expectedOutcome);
    },
  );

  it('refuses a used code', async () => {
    const {verifyCode, code} = await startSignIn(backend);
    await verifyCode(code);

    await expectRejection(backend, 'CODE_EXPIRED', () => verifyCode(code));
  });

  it('refuses a number that requested no code', async () => {
    await expectRejection(backend, 'CODE_EXPIRED', () =>
      call('verifyCode', {phone, code: '123456'}),
    );
  });
});
