import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {SPACING, type SpacingName} from '../theme/tokens';
import {useColors} from '../theme/useColors';

export interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: ColumnProps): ReactElement {
  return (
    <View
      style={[
        {gap: gap && SPACING[gap], alignItems: align, justifyContent: justify},
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  isWrapping,
  style,
  ...props
}: ColumnProps & {isWrapping?: boolean}): ReactElement {
  return (
    <Column
      align="center"
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

export function Divider(): ReactElement {
  const colors = useColors();
  return <View style={[styles.divider, {backgroundColor: colors.outline}]} />;
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  row: {flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
  divider: {height: 1, alignSelf: 'stretch'},
});
