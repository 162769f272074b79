import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../theme/tokens';
import {Button, type ButtonProps} from './Button';
import {Column} from './Layout';
import {Heading, Text} from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  body: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Fills its parent with a centred illustration, one sentence and the next action. */
export function EmptyState({
  illustration,
  title,
  body,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {illustration}
      <Column gap="xs">
        <Heading variant="title" isCentered>
          {title}
        </Heading>
        <Text color="textSecondary" isCentered>
          {body}
        </Text>
      </Column>
      {action && <Button {...action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xxxl,
    paddingVertical: SPACING.lg,
  },
});
