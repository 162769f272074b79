import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Ticket} from '@domain/ticket';
import {useCurrentUser} from '@/entities/session/model/sessionStore';
import {TicketStatusBadge} from '@/entities/ticket/ui/TicketStatusBadge';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {SPACING} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {Icon} from '@/shared/ui/Icon';
import {Column, Divider, Row} from '@/shared/ui/Layout';
import {ListRow} from '@/shared/ui/ListRow';
import {UserText} from '@/shared/ui/UserText';

const ORDER_ROUTE_BY_ROLE = {
  customer: 'OrderDetail',
  driver: 'DriverOrder',
  agent: 'AgentOrder',
} as const;

export function TicketSummary({
  ticket: {subject, status, orderId, orderCode},
}: {
  ticket: Ticket;
}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();
  const {role} = useCurrentUser();

  return (
    <Column
      style={[
        styles.summary,
        {backgroundColor: colors.card, borderColor: colors.outline},
      ]}>
      <Row gap="md" aria-live="polite" style={styles.subject}>
        <Column isFlexible align="flex-start">
          <UserText role="heading" weight="bold" text={subject} />
        </Column>
        <TicketStatusBadge status={status} />
      </Row>
      {orderId !== null && (
        <>
          <Divider />
          <ListRow
            leading={<Icon icon={ReceiptText} color="textSecondary" />}
            title={t('order.title', {orderCode})}
            onPress={() =>
              navigation.navigate(ORDER_ROUTE_BY_ROLE[role], {orderId})
            }
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: {paddingHorizontal: SPACING.lg, borderBottomWidth: 1},
  subject: {paddingVertical: SPACING.md},
});
