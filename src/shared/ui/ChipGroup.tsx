import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZE, SPACING} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface SelectionProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Value[];
  value: Value | null | undefined;
  getOptionLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const colors = useColors();
  const selectedStyle = {
    backgroundColor: colors.textPrimary,
    borderColor: colors.textPrimary,
  };
  const unselectedStyle = {
    backgroundColor: colors.card,
    borderColor: colors.outline,
  };

  return (
    <Row role="radiogroup" aria-label={label} isWrapping style={styles.group}>
      {options.map(option => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.touchTarget}>
          <View
            style={[
              styles.chip,
              option === value ? selectedStyle : unselectedStyle,
            ]}>
            <Text
              weight="medium"
              color={option === value ? 'textInverse' : 'textPrimary'}
              style={styles.label}>
              {getOptionLabel(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: {columnGap: SPACING.sm, marginVertical: -SPACING.xs},
  touchTarget: {minHeight: SIZE.touchTarget, justifyContent: 'center'},
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
  label: {fontSize: 14},
});
