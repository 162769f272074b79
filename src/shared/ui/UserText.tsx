import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {detectTextDirection} from '../lib/textDirection';
import {Text, type TextProps} from './Text';

/** Text that a user wrote, laid out in its own direction whatever the app's language. */
export function UserText({
  text,
  ...props
}: Omit<TextProps, 'children' | 'style'> & {text: string}): ReactElement {
  const direction = detectTextDirection(text);
  return (
    <View style={[styles.container, {direction}]}>
      <Text style={{writingDirection: direction}} {...props}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {maxWidth: '100%'},
});
