import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Order, OrderStatus} from '@domain/order';
import {formatTime} from '@/shared/i18n/format';
import {RADIUS} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {Column, Row} from '@/shared/ui/Layout';
import {Caption, Text} from '@/shared/ui/Text';
import {formatStatus} from '../model/orderText';
import {TimelineRow} from './TimelineRow';

export function StatusHistory({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();

  function formatChange(status: OrderStatus, index: number): string {
    if (status === 'open') {
      return t(index === 0 ? 'order.posted' : 'order.reopened');
    }
    return formatStatus(status, order.serviceType);
  }

  return (
    <Column>
      {order.statusHistory.map(({status, changedAt}, index) => {
        const isLast = index === order.statusHistory.length - 1;
        return (
          <TimelineRow
            key={index}
            isLast={isLast}
            marker={
              <View
                style={[
                  styles.dot,
                  {
                    backgroundColor: isLast
                      ? colors.accent
                      : colors.textSecondary,
                  },
                ]}
              />
            }>
            <Row gap="sm" align="baseline">
              <Column isFlexible>
                <Text weight={isLast ? 'bold' : 'regular'}>
                  {formatChange(status, index)}
                </Text>
              </Column>
              <Caption>{formatTime(changedAt)}</Caption>
            </Row>
          </TimelineRow>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 10,
    height: 10,
    marginHorizontal: 7,
    marginTop: 6,
    marginBottom: 4,
    borderRadius: RADIUS.full,
  },
});
