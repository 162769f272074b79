import {extractSignInCode} from '../../../dev/devDocuments';
import type {CallContext} from '../../../functions/src/callable/context';
import type {Backend} from './backend';
import {bindCaller, generatePhone} from './clients';

/** Requests a code and reads it from the SMS. `verifyCode` resolves to the uid in the custom token. */
export async function startSignIn(backend: Backend, phone = generatePhone()) {
  const call = bindCaller(backend, null);
  const sendSms = jest.fn();
  await call('requestCode', {phone}, {providers: {smsSender: {sendSms}}});
  const code = extractSignInCode(sendSms.mock.calls[0][1]) ?? '';

  async function verifyCode(
    typedCode: string,
    context?: Partial<CallContext>,
  ): Promise<string> {
    const {token} = await call('verifyCode', {phone, code: typedCode}, context);
    return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString())
      .uid;
  }

  return {
    phone,
    code,
    wrongCode: code === '000000' ? '000001' : '000000',
    verifyCode,
  };
}
