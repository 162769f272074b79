import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MAX_STOP_COUNT} from '@domain/limits';
import {STOP_KINDS, type ServiceType, type StopKind} from '@domain/order';
import {encodeFieldError} from '@domain/schemas/fieldErrors';
import {formatStopKind} from '@/entities/order/model/orderText';
import {translateFieldError} from '@/shared/i18n/errorText';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Column, Row} from '@/shared/ui/Layout';
import {Notice} from '@/shared/ui/Notice';
import {findNewStopTarget, type StopTarget} from '../model/draftStops';
import {useRequestForm} from '../model/useRequestForm';
import {StopRow} from './StopRow';

interface StopsCardProps {
  serviceType: ServiceType;
  onEdit: (target: StopTarget) => void;
}

export function StopsCard({serviceType, onEdit}: StopsCardProps): ReactElement {
  const {t} = useTranslation();
  const {control, setError} = useRequestForm();
  const {
    field: {value: stops},
    fieldState,
    formState,
  } = useController({control, name: 'stops'});
  const errorText = translateFieldError(fieldState.error?.message);
  const addableKinds = STOP_KINDS.filter(
    kind =>
      kind === 'dropoff' ||
      serviceType !== 'ride' ||
      stops.every(stop => stop.kind !== 'pickup'),
  );

  function addStop(kind: StopKind): void {
    const target = findNewStopTarget(stops, kind);
    if (target.isNew && stops.length >= MAX_STOP_COUNT) {
      setError('stops', {
        message: encodeFieldError('tooManyStops', MAX_STOP_COUNT),
      });
    } else {
      onEdit(target);
    }
  }

  return (
    <Card
      title={t('order.stops')}
      caption={t('newRequest.stopCount', {
        stopCount: stops.length,
        maxStopCount: MAX_STOP_COUNT,
      })}>
      <Column>
        {stops.map((stop, index) => (
          <StopRow
            key={index}
            stop={stop}
            seq={index + 1}
            serviceType={serviceType}
            isLast={index === stops.length - 1}
            isSubmitted={formState.isSubmitted}
            onPress={() => onEdit({index, kind: stop.kind, isNew: false})}
          />
        ))}
      </Column>
      {errorText !== undefined && (
        <Notice tone="accent" icon={CircleAlert} text={errorText} />
      )}
      <Row gap="sm" align="stretch">
        {addableKinds.map(kind => (
          <Button
            key={kind}
            variant="secondary"
            isCompact
            isFlexible
            icon={Plus}
            label={formatStopKind(kind, serviceType)}
            accessibilityLabel={t('newRequest.addStop', {
              kind: formatStopKind(kind, serviceType),
            })}
            onPress={() => addStop(kind)}
          />
        ))}
      </Row>
    </Card>
  );
}
