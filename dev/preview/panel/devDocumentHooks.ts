import {initializeApp} from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  type DocumentData,
} from 'firebase/firestore';
import {useEffect, useState} from 'react';
import {extractSignInCode, SMS_OUTBOX_COLLECTION} from '../../devDocuments';
import {
  DEV_FIREBASE_OPTIONS,
  EMULATOR_PORTS,
  LOOPBACK_HOST,
} from '../../emulatorConfig';

const firestore = getFirestore(initializeApp(DEV_FIREBASE_OPTIONS));
connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore, {
  mockUserToken: 'owner',
});

export function useDevDocument<Data extends DocumentData>(
  path: string,
): [Data | undefined, (data: Data) => Promise<void>] {
  const [data, setData] = useState<Data>();
  useEffect(
    () =>
      onSnapshot(doc(firestore, path), snapshot =>
        setData(snapshot.data() as Data | undefined),
      ),
    [path],
  );
  return [data, nextData => setDoc(doc(firestore, path), nextData)];
}

export function useLastSignInCode(): string | undefined {
  const [smsText, setSmsText] = useState('');
  useEffect(
    () =>
      onSnapshot(
        query(
          collection(firestore, SMS_OUTBOX_COLLECTION),
          orderBy('sentAt', 'desc'),
          limit(1),
        ),
        snapshot => setSmsText(snapshot.docs[0]?.get('text') ?? ''),
      ),
    [],
  );
  return extractSignInCode(smsText);
}
