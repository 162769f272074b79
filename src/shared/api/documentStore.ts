import isEqual from 'fast-deep-equal';
import type {DocumentReference} from 'firebase/firestore';
import {createUserStore, type UserStore} from '../lib/userStore';
import type {Unsubscribe} from '../services/deviceServices';
import type {LiveData} from './liveData';
import {subscribeToDocument, subscribeWithRetry} from './subscriptions';

export type DocumentStore<Model> = UserStore<LiveData<Model>>;

/** One document that stays readable offline. */
export function createDocumentStore<Model>(name: string): DocumentStore<Model> {
  return createUserStore<LiveData<Model>>(
    name,
    {data: undefined, error: null},
    ({data}) => ({data}),
  );
}

/** Keeps `store` equal to the fields that `selectFields` takes from the document. Other fields' changes write nothing. */
export function syncDocumentStore<Model, Fields>(
  store: DocumentStore<Fields>,
  reference: DocumentReference<Model>,
  selectFields: (model: Model) => Fields,
): Unsubscribe {
  return subscribeWithRetry(subscribeToDocument<Model>, reference, {
    onData: model => {
      const nextState = {data: selectFields(model), error: null};
      if (!isEqual(store.getState(), nextState)) {
        store.setState(nextState);
      }
    },
    onError: error => store.setState({error}),
  });
}
