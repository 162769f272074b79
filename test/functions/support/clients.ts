import {randomInt, randomUUID} from 'node:crypto';
import type {
  CallableInput,
  CallableName,
  CallableResult,
} from '@domain/callables';
import type {DriverProfile} from '@domain/driver';
import type {Role, User} from '@domain/user';
import type {
  CallContext,
  Caller,
} from '../../../functions/src/callable/context';
import {invokeHandler} from '../../../functions/src/callable/handlers';
import {convertToDomainError} from '../../../functions/src/callable/httpsError';
import type {Backend} from './backend';

export const PICKUP = {lat: 30.0444, lng: 31.2357};

/** Calls a handler in-process. An input without an `idempotencyKey` gets a new one. */
export type CallHandler = <Name extends CallableName>(
  name: Name,
  input?: Partial<CallableInput<Name>>,
  context?: Partial<CallContext>,
) => Promise<CallableResult<Name>>;

export interface Client {
  uid: string;
  role: Role;
  phone: string;
  backend: Backend;
  call: CallHandler;
}

export function bindCaller(
  backend: Backend,
  caller: Caller | null,
): CallHandler {
  return (name, input, context) =>
    invokeHandler(
      name,
      {...backend, caller, ...context},
      {idempotencyKey: randomUUID(), ...input},
    );
}

/** Resolves to `ok`, or to the error code that the app would receive. */
export function getOutcome(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'ok',
    error => convertToDomainError(error).errorCode,
  );
}

export function generatePhone(): string {
  return `+2010${randomInt(10_000_000, 100_000_000)}`;
}

async function createClient(
  backend: Backend,
  role: Role,
  fields: Partial<User> & Pick<User, 'name'>,
): Promise<Client> {
  const uid = randomUUID();
  const phone = generatePhone();
  await backend.users.doc(uid).set({
    id: uid,
    role,
    phone,
    photoUrl: null,
    language: 'en',
    createdAt: backend.nowMs,
    deletedAt: null,
    ...fields,
  });
  return {uid, role, phone, backend, call: bindCaller(backend, {uid, role})};
}

export function createAgent(backend: Backend): Promise<Client> {
  return createClient(backend, 'agent', {name: 'Salma Nabil'});
}

export async function createCustomer(
  backend: Backend,
  balance = 0,
): Promise<Client> {
  const customer = await createClient(backend, 'customer', {name: 'Mona Adel'});
  await backend.wallets
    .doc(customer.uid)
    .set({userId: customer.uid, balance: 0, held: 0, lastTxnSeq: 0});
  if (balance > 0) {
    await customer.call('topUp', {amount: balance});
  }
  return customer;
}

/** By default the driver is approved, online and at the pickup. */
export async function createDriver(
  backend: Backend,
  {
    photoUrl = null,
    ...profile
  }: Partial<DriverProfile & Pick<User, 'photoUrl'>> = {},
): Promise<Client> {
  const driver = await createClient(backend, 'driver', {
    name: 'Karim Samy',
    photoUrl,
  });
  await backend.driverProfiles.doc(driver.uid).set({
    ...PICKUP,
    userId: driver.uid,
    vehicleType: 'motorbike',
    plate: 'ABC 123',
    approved: true,
    rejectedAt: null,
    reviewedBy: null,
    reviewReason: null,
    online: true,
    lastSeen: backend.nowMs,
    activeOrderId: null,
    ratingSum: 0,
    ratingAvg: 0,
    ratingCount: 0,
    createdAt: backend.nowMs,
    ...profile,
  });
  return driver;
}

export function createMany<Result>(
  length: number,
  create: (index: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({length}, (_, index) => create(index)));
}
