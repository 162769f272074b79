import type {CallableInput, CallableName} from '@domain/callables';
import {
  useCallable,
  useIdempotencyKey,
  type CallableState,
  type CallOutcome,
} from './useCallable';

type IdempotentCallableName = {
  [Name in CallableName]: CallableInput<Name> extends {idempotencyKey: string}
    ? Name
    : never;
}[CallableName];
type InputWithoutKey<Name extends IdempotentCallableName> = Omit<
  CallableInput<Name>,
  'idempotencyKey'
>;

interface IdempotentCallableState<
  Name extends IdempotentCallableName,
> extends Omit<CallableState<Name>, 'call'> {
  call: (input: InputWithoutKey<Name>) => Promise<CallOutcome<Name>>;
}

/** A callable whose idempotency key is reused until the server has answered. */
export function useIdempotentCallable<Name extends IdempotentCallableName>(
  name: Name,
): IdempotentCallableState<Name> {
  const callable = useCallable(name);
  const {idempotencyKey, renewIdempotencyKey} = useIdempotencyKey();

  async function call(
    input: InputWithoutKey<Name>,
  ): Promise<CallOutcome<Name>> {
    const outcome = await callable.call({
      ...input,
      idempotencyKey,
    } as CallableInput<Name>);
    if (
      outcome.isSuccess ||
      outcome.error?.errorCode === 'IDEMPOTENCY_KEY_CONFLICT'
    ) {
      renewIdempotencyKey();
    }
    return outcome;
  }

  return {...callable, call};
}
