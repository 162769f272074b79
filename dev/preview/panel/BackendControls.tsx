import type {ReactElement} from 'react';
import {
  PAYMENT_RESULTS_COLLECTION,
  SIMULATION_SETTINGS_PATH,
  type PaymentResultDocument,
  type SimulationSettings,
} from '../../devDocuments';
import {useDevDocument, useLastSignInCode} from './devDocumentHooks';
import {CheckboxField, SelectField} from './fields';

function PaymentResultField({userId}: {userId: string}): ReactElement {
  const [payment, savePayment] = useDevDocument<PaymentResultDocument>(
    `${PAYMENT_RESULTS_COLLECTION}/${userId}`,
  );
  return (
    <SelectField
      label="Payment result"
      options={['succeeded', 'failed', 'cancelled', 'pending']}
      value={payment?.result ?? 'succeeded'}
      onChange={result => savePayment({result})}
    />
  );
}

export function BackendControls({userId}: {userId?: string}): ReactElement {
  const signInCode = useLastSignInCode();
  const [simulation, saveSimulation] = useDevDocument<SimulationSettings>(
    SIMULATION_SETTINGS_PATH,
  );
  return (
    <section>
      <h2>Backend</h2>
      <label className="row">
        Last SMS code
        <output>{signInCode ?? '–'}</output>
      </label>
      <CheckboxField
        label="Simulated drivers and customer"
        value={simulation?.isEnabled ?? false}
        onChange={isEnabled => saveSimulation({isEnabled})}
      />
      {userId && <PaymentResultField userId={userId} />}
    </section>
  );
}
