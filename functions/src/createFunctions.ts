import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {onDocumentCreated} from 'firebase-functions/firestore';
import {onCall, type CallableFunction} from 'firebase-functions/https';
import {onSchedule, type ScheduleFunction} from 'firebase-functions/scheduler';
import {FUNCTIONS_REGION, type CallableName} from '@domain/callables';
import type {Message} from '@domain/message';
import {CALLABLE_NAMES, invokeHandler} from './callable/handlers';
import {convertToHttpsError} from './callable/httpsError';
import {notifyMessageRecipient} from './chat/notifyMessageRecipient';
import {createConverter} from './database/converter';
import {expireOrders} from './orders/expireOrders';
import type {Providers} from './providers';

type Callable = CallableFunction<unknown, Promise<unknown>>;
type Callables = Record<CallableName, Callable>;

export interface CloudFunctions extends Callables {
  expireOrders: ScheduleFunction;
  notifyMessageRecipient: ReturnType<
    typeof onDocumentCreated<'messages/{messageId}'>
  >;
}

/** Initializes the default Firebase app and returns every function to deploy, keyed by its name. */
export function createFunctions(providers: Providers): CloudFunctions {
  const app = initializeApp();
  const db = getFirestore(app);
  const auth = getAuth(app);
  const region = FUNCTIONS_REGION;

  function createCallable(name: CallableName): Callable {
    return onCall({region}, async request => {
      const caller = request.auth
        ? {uid: request.auth.uid, role: request.auth.token.role ?? null}
        : null;
      const context = {db, auth, providers, caller, nowMs: Date.now()};
      try {
        return await invokeHandler(name, context, request.data);
      } catch (error) {
        throw convertToHttpsError(error);
      }
    });
  }

  return {
    ...(Object.fromEntries(
      CALLABLE_NAMES.map(name => [name, createCallable(name)]),
    ) as Callables),
    expireOrders: onSchedule({region, schedule: 'every 1 minutes'}, () =>
      expireOrders({db, nowMs: Date.now()}),
    ),
    notifyMessageRecipient: onDocumentCreated(
      {region, document: 'messages/{messageId}'},
      ({data}) =>
        data &&
        notifyMessageRecipient(
          db,
          createConverter<Message>().fromFirestore(data),
        ),
    ),
  };
}
