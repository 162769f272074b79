import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order, OrderContacts} from '@domain/order';
import {
  formatDisplayPhone,
  formatTime,
  joinDetails,
} from '@/shared/i18n/format';
import {Column} from '@/shared/ui/Layout';
import {StopNumber} from '@/shared/ui/StopNumber';
import {Caption, Text} from '@/shared/ui/Text';
import {formatStopKind} from '../model/orderText';
import {TimelineRow} from './TimelineRow';

interface StopListProps {
  order: Order;
  /** Adds each stop's kind, contact, note and completion time. */
  contacts?: OrderContacts;
  /** Limits each address to one line, for a card in a list. */
  isCompact?: boolean;
}

export function StopList({
  order,
  contacts,
  isCompact,
}: StopListProps): ReactElement {
  const {t} = useTranslation();

  return (
    <Column>
      {order.stops.map(({seq, kind, address, doneAt}) => {
        const contact = contacts?.stops.find(
          candidate => candidate.seq === seq,
        );
        return (
          <TimelineRow
            key={seq}
            isLast={seq === order.stops.length}
            marker={
              <StopNumber
                seq={seq}
                kind={kind}
                isDone={doneAt !== null && !order.isFinished}
              />
            }>
            <Text weight="medium" numberOfLines={isCompact ? 1 : undefined}>
              {address}
            </Text>
            {contact && (
              <Caption>
                {joinDetails(
                  formatStopKind(kind, order.serviceType),
                  contact.contactName,
                  contact.contactPhone &&
                    formatDisplayPhone(contact.contactPhone),
                  contact.note,
                )}
              </Caption>
            )}
            {contact && doneAt !== null && (
              <Caption color="positiveText">
                {t('order.stopDone', {time: formatTime(doneAt)})}
              </Caption>
            )}
          </TimelineRow>
        );
      })}
    </Column>
  );
}
