import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {RADIUS, SPACING, type SpacingName} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Column, Row, type ColumnProps} from './Layout';
import {Caption, Heading} from './Text';
import {Touchable} from './Touchable';

interface CardProps {
  title?: string;
  /** Secondary text at the end of the title row. */
  caption?: string;
  gap?: SpacingName;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  title,
  caption,
  gap = 'md',
  onPress,
  style,
  children,
}: CardProps): ReactElement {
  const colors = useColors();
  const card = (
    <Column
      gap={gap}
      style={[
        styles.card,
        {backgroundColor: colors.card, borderColor: colors.outline},
        style,
      ]}>
      {title !== undefined && (
        <Row gap="sm" justify="space-between" isWrapping>
          <Heading>{title}</Heading>
          {caption !== undefined && <Caption>{caption}</Caption>}
        </Row>
      )}
      {children}
    </Column>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

/** A tinted area inside a card or a sheet. */
export function Inset({style, ...props}: ColumnProps): ReactElement {
  const colors = useColors();
  return (
    <Column
      style={[styles.inset, {backgroundColor: colors.inset}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.lg, borderWidth: 1, borderRadius: RADIUS.card},
  inset: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
