import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {App} from '@/app/App';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {previewServices} from './previewServices';

export function PreviewApp(): ReactElement {
  // From `lang`, which React Native's types lack, react-native-web derives `dir` and mirrors start and end styles.
  const localeProps = {lang: useLanguage()};
  return (
    <View style={styles.root} {...localeProps}>
      <App services={previewServices} />
    </View>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
