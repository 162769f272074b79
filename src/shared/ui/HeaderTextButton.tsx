import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SIZE, SPACING} from '../theme/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface HeaderTextButtonProps {
  label: string;
  onPress: () => void;
}

export function HeaderTextButton({
  label,
  onPress,
}: HeaderTextButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text weight="medium" color="onAccent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});
