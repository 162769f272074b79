import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatEgp} from '@/shared/i18n/format';
import {SPACING} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {WEEKDAYS} from '../model/periods';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 4;

/** `dailyAmounts` runs from Saturday to today, whose bar is highlighted. */
export function WeekChart({
  dailyAmounts,
}: {
  dailyAmounts: number[];
}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const maxAmount = Math.max(1, ...dailyAmounts);

  return (
    <Row>
      {WEEKDAYS.map((weekday, index) => {
        const amount = dailyAmounts[index] ?? 0;
        const isToday = index === dailyAmounts.length - 1;
        const label = t(`earnings.weekday.${weekday}`);
        const barStyle = {
          height: Math.max(
            MIN_BAR_HEIGHT,
            (MAX_BAR_HEIGHT * amount) / maxAmount,
          ),
          backgroundColor: isToday ? colors.accent : colors.outline,
        };
        return (
          <Column
            key={weekday}
            gap="sm"
            isFlexible
            accessible
            role="img"
            aria-label={`${label}: ${formatEgp(amount)}`}>
            <Column justify="flex-end" style={styles.track}>
              <View style={[styles.bar, barStyle]} />
            </Column>
            <Text
              variant="small"
              color={isToday ? 'accentText' : 'textSecondary'}
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit>
              {label}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {height: MAX_BAR_HEIGHT, paddingHorizontal: SPACING.xs},
  bar: {borderRadius: SPACING.sm},
});
