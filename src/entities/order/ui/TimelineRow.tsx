import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {Column, Row} from '@/shared/ui/Layout';

interface TimelineRowProps {
  marker: ReactNode;
  isLast: boolean;
  children: ReactNode;
}

/** A row whose marker is joined to the next row's by a line. */
export function TimelineRow({
  marker,
  isLast,
  children,
}: TimelineRowProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        {marker}
        {!isLast && (
          <View style={[styles.connector, {backgroundColor: colors.outline}]} />
        )}
      </Column>
      <Column isFlexible style={!isLast && styles.content}>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  connector: {flex: 1, width: 2},
  content: {paddingBottom: SPACING.md},
});
