import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ServiceType} from '@domain/order';
import type {StopInput} from '@domain/schemas/orders';
import {formatStopKind} from '@/entities/order/model/orderText';
import {TimelineRow} from '@/entities/order/ui/TimelineRow';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {formatDisplayPhone, joinDetails} from '@/shared/i18n/format';
import {SIZE} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/Layout';
import {StopNumber} from '@/shared/ui/StopNumber';
import {Caption, Text} from '@/shared/ui/Text';
import {FieldError} from '@/shared/ui/TextField';
import {Touchable} from '@/shared/ui/Touchable';
import {
  isCompleteStop,
  isOwnContact,
  type DraftStop,
} from '../model/draftStops';

interface StopRowProps {
  stop: DraftStop;
  seq: number;
  serviceType: ServiceType;
  isLast: boolean;
  /** An empty row shows its error only after a submit attempt. */
  isSubmitted: boolean;
  onPress: () => void;
}

export function StopRow({
  stop,
  seq,
  serviceType,
  isLast,
  isSubmitted,
  onPress,
}: StopRowProps): ReactElement {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const isComplete = isCompleteStop(stop);

  function formatContact(completeStop: StopInput): string {
    return isOwnContact(completeStop, user)
      ? t('stopEditor.contactType.self')
      : joinDetails(
          completeStop.contactName,
          formatDisplayPhone(completeStop.contactPhone),
        );
  }

  return (
    <Touchable onPress={onPress}>
      <TimelineRow
        isLast={isLast}
        marker={<StopNumber seq={seq} kind={stop.kind} />}>
        <Row gap="sm" style={styles.row}>
          <Column isFlexible>
            <Text weight={isComplete ? 'medium' : 'bold'} numberOfLines={2}>
              {isComplete
                ? stop.address
                : t(`newRequest.emptyStop.${stop.kind}`)}
            </Text>
            <Caption numberOfLines={2}>
              {joinDetails(
                formatStopKind(stop.kind, serviceType),
                isComplete && formatContact(stop),
                isComplete && stop.note,
              )}
            </Caption>
            {isSubmitted && !isComplete && (
              <FieldError text={t('newRequest.missingAddress')} />
            )}
          </Column>
          <Icon
            icon={isComplete ? ChevronRight : Search}
            color="textSecondary"
          />
        </Row>
      </TimelineRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: SIZE.touchTarget},
});
