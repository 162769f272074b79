import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Ticket} from '@domain/ticket';
import {formatDateTime} from '@/shared/i18n/format';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/Layout';
import {Caption} from '@/shared/ui/Text';
import {UserText} from '@/shared/ui/UserText';

interface TicketCardProps {
  ticket: Ticket;
  header?: ReactNode;
  badge?: ReactNode;
}

export function TicketCard({
  ticket,
  header,
  badge,
}: TicketCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {id: ticketId, orderCode} = ticket;

  return (
    <Card gap="sm" onPress={() => navigation.navigate('Ticket', {ticketId})}>
      {header}
      <Row gap="md" align="flex-start">
        <Column isFlexible align="flex-start">
          <UserText weight="bold" numberOfLines={2} text={ticket.subject} />
        </Column>
        {badge}
      </Row>
      <Column align="flex-start">
        <UserText
          color="textSecondary"
          numberOfLines={2}
          text={ticket.lastMessagePreview}
        />
      </Column>
      <Row gap="sm" justify="space-between" isWrapping>
        <Caption>{formatDateTime(ticket.updatedAt)}</Caption>
        {orderCode !== null && (
          <Row gap="xs">
            <Icon icon={ReceiptText} size={15} color="textSecondary" />
            <Caption>{t('order.title', {orderCode})}</Caption>
          </Row>
        )}
      </Row>
    </Card>
  );
}
