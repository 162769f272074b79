import type {ErrorCode, ErrorValues} from '@domain/errors';
import {
  clearDatabase,
  connectBackend,
  disconnectBackend,
  dumpDatabase,
  type Backend,
} from './backend';

/** A backend for one test file. Each test starts with an empty database. */
export function setUpBackend(): Backend {
  const backend = connectBackend();
  afterEach(() => clearDatabase(backend));
  afterAll(() => disconnectBackend(backend));
  return backend;
}

export async function expectNoWrites<Result>(
  backend: Backend,
  action: () => Promise<Result>,
): Promise<Result> {
  const documentsBefore = await dumpDatabase(backend);
  const result = await action();
  expect(await dumpDatabase(backend)).toEqual(documentsBefore);
  return result;
}

/** Asserts that `action` rejects with the typed error and writes nothing. */
export function expectRejection(
  backend: Backend,
  errorCode: ErrorCode,
  action: () => Promise<unknown>,
  values: ErrorValues = {},
): Promise<void> {
  return expectNoWrites(backend, () =>
    expect(action()).rejects.toMatchObject({errorCode, values}),
  );
}
