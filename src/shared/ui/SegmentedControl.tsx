import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS, SIZE, SPACING} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import type {SelectionProps} from './ChipGroup';
import {Column, Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function SegmentedControl<Value extends string | number>(
  props: SelectionProps<Value> & {isDisabled?: boolean},
): ReactElement {
  const colors = useColors();
  const selectedStyle = {
    backgroundColor: colors.segment,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  };

  return (
    <Row
      role="radiogroup"
      aria-label={props.label}
      align="stretch"
      style={[styles.track, {backgroundColor: colors.fill}]}>
      {props.options.map(option => {
        const isSelected = option === props.value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            disabled={props.isDisabled}
            onPress={() => props.onChange(option)}
            style={styles.touchTarget}>
            <Column
              justify="center"
              style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                isCentered
                style={styles.label}>
                {props.getOptionLabel(option)}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {paddingHorizontal: SPACING.xs, borderRadius: RADIUS.control},
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACING.xs,
  },
  segment: {flexGrow: 1, paddingHorizontal: SPACING.sm, borderRadius: 9},
  label: {fontSize: 14},
});
