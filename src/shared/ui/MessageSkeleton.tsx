import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../theme/tokens';
import {Column} from './Layout';
import {SkeletonBlock} from './Skeleton';

export function MessageSkeleton(): ReactElement {
  const {t} = useTranslation();
  return (
    <Column
      isFlexible
      gap="sm"
      justify="flex-end"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}>
      <SkeletonBlock width="70%" height={76} />
      <Column align="flex-end">
        <SkeletonBlock width="55%" height={56} />
      </Column>
      <SkeletonBlock width="45%" height={56} />
    </Column>
  );
}

const styles = StyleSheet.create({
  list: {padding: SPACING.lg},
});
