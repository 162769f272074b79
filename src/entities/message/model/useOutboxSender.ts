import {useEffect} from 'react';
import {useFirestore} from '@/shared/api/collections';
import {deliverMessage} from '../api/deliverMessage';
import {startOutboxSender} from './outboxSender';

export function useOutboxSender(): void {
  const firestore = useFirestore();
  useEffect(
    () => startOutboxSender(message => deliverMessage(firestore, message)),
    [firestore],
  );
}
