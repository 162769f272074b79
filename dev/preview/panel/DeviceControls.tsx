import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {Coordinates} from '@domain/geo';
import {DEFAULT_POSITION, SAMPLE_PLACES} from '../../data/samplePlaces';
import {PERMISSION_NAMES, type PreviewControls} from '../previewControls';
import {CheckboxField, SelectField} from './fields';

const POSITIONS_BY_LABEL = new Map<string, Coordinates | null>([
  ['Tahrir Square', DEFAULT_POSITION],
  ...Object.values(SAMPLE_PLACES).map(
    ({address, position}) => [address.en, position] as const,
  ),
  ['No fix', null],
]);
const POSITION_LABELS = [...POSITIONS_BY_LABEL.keys()];

interface Props {
  controls: PreviewControls;
}

async function sendTestNotification({
  auth,
  emitPush,
}: PreviewControls): Promise<void> {
  const token = await auth.currentUser?.getIdTokenResult();
  emitPush(
    token?.claims.role === 'driver'
      ? {type: 'approval_changed', approved: true}
      : {type: 'wallet_adjusted', amount: 2_500},
  );
}

export function DeviceControls({controls}: Props): ReactElement {
  const {position, permissions, isAirplaneMode} = useStore(
    controls.deviceStore,
  );
  const {setState} = controls.deviceStore;
  const positionLabel = POSITION_LABELS.find(
    label => POSITIONS_BY_LABEL.get(label)?.lat === position?.lat,
  );
  return (
    <section>
      <h2>Phone</h2>
      <SelectField
        label="Position"
        options={POSITION_LABELS}
        value={positionLabel ?? ''}
        onChange={label => setState({position: POSITIONS_BY_LABEL.get(label)})}
      />
      {PERMISSION_NAMES.map(name => (
        <SelectField
          key={name}
          label={`Permission: ${name}`}
          options={['undetermined', 'granted', 'denied']}
          value={permissions[name]}
          onChange={status =>
            setState({permissions: {...permissions, [name]: status}})
          }
        />
      ))}
      <CheckboxField
        label="Airplane mode"
        value={isAirplaneMode}
        onChange={isChecked => setState({isAirplaneMode: isChecked})}
      />
      <button
        className="row action"
        onClick={() => sendTestNotification(controls)}>
        Send a test notification
      </button>
    </section>
  );
}
