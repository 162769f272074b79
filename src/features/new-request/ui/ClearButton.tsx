import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@/shared/theme/tokens';
import {IconButton} from '@/shared/ui/IconButton';

interface ClearButtonProps {
  label: string;
  onPress: () => void;
}

/** For a text field's `trailing` slot. Its touch target extends into the field's padding. */
export function ClearButton(props: ClearButtonProps): ReactElement {
  return (
    <View style={styles.button}>
      <IconButton variant="plain" icon={X} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {marginEnd: -SPACING.md},
});
