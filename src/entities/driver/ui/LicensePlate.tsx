import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ILLUSTRATION_COLORS} from '@/shared/theme/colors';
import {SPACING} from '@/shared/theme/tokens';
import {Text} from '@/shared/ui/Text';

export function LicensePlate({plate}: {plate: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      aria-label={t('common.plateLabel', {plate})}
      style={styles.plate}>
      <View style={styles.band} />
      <Text variant="caption" weight="bold" isCentered style={styles.text}>
        {plate}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    minWidth: 80,
    maxWidth: 120,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 6,
    borderColor: ILLUSTRATION_COLORS.slate,
    backgroundColor: ILLUSTRATION_COLORS.white,
  },
  band: {height: 7, backgroundColor: ILLUSTRATION_COLORS.blue},
  text: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    color: ILLUSTRATION_COLORS.slate,
  },
});
