import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ACTIVE_STATUSES, type Order, type OrderStatus} from '@domain/order';
import {formatStatus} from '@/entities/order/model/orderText';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {RADIUS} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';

const STEPS: OrderStatus[] = [...ACTIVE_STATUSES, 'delivered'];

export function ProgressSteps({order}: {order: Order}): ReactElement {
  useLanguage();
  const colors = useColors();
  const currentIndex = STEPS.indexOf(order.status);

  return (
    <Row
      gap="xs"
      align="flex-start"
      accessible
      aria-label={formatStatus(order.status, order.serviceType)}>
      {STEPS.map((step, index) => (
        <Column key={step} gap="xs" isFlexible>
          <View
            style={[
              styles.bar,
              {
                backgroundColor:
                  index <= currentIndex ? colors.accent : colors.outline,
              },
            ]}
          />
          <Text
            variant="small"
            color={index === currentIndex ? 'textPrimary' : 'textSecondary'}>
            {formatStatus(step, order.serviceType)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {height: 4, borderRadius: RADIUS.full},
});
