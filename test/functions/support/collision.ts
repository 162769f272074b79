import type {Firestore, Transaction} from 'firebase-admin/firestore';
import type {Backend} from './backend';
import {getOutcome} from './clients';

export type RacingCall = (context: {db: Firestore}) => Promise<unknown>;

function createBarrier(partyCount: number): () => Promise<void> {
  const resolvers: (() => void)[] = [];
  return () =>
    new Promise(resolve => {
      if (resolvers.push(resolve) >= partyCount) {
        resolvers.forEach(release => release());
      }
    });
}

/**
 * Forces a collision: no call commits until every call has finished its reads of the same initial
 * state. Each call must pass the given context to its handler. Returns the outcomes in call order.
 */
export function runCollidingCalls(
  {db}: Backend,
  calls: RacingCall[],
): Promise<string[]> {
  const waitForOtherCalls = createBarrier(calls.length);
  const synchronizedDb: Firestore = Object.assign(Object.create(db), {
    runTransaction: (
      callback: (transaction: Transaction) => Promise<unknown>,
    ) =>
      db.runTransaction(transaction =>
        callback(transaction).finally(waitForOtherCalls),
      ),
  });
  return Promise.all(calls.map(call => getOutcome(call({db: synchronizedDb}))));
}
