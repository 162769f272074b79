import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SERVICE_TYPES} from '@domain/order';
import {useAppNavigation} from '@/shared/navigation/useAppNavigation';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {ServiceIllustration} from '@/shared/ui/illustrations/ServiceIllustration';
import {Row} from '@/shared/ui/Layout';
import {Caption, Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

/** A 2 × 2 grid, or one row of four when `isCompact` is true. */
export function ServiceTiles({isCompact}: {isCompact: boolean}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();

  return (
    <Row gap="sm" align="stretch" isWrapping={!isCompact}>
      {SERVICE_TYPES.map(serviceType => (
        <Touchable
          key={serviceType}
          aria-label={t(`order.service.${serviceType}`)}
          onPress={() => navigation.navigate('NewRequest', {serviceType})}
          style={[
            styles.tile,
            isCompact ? styles.rowTile : styles.gridTile,
            {backgroundColor: colors.inset},
          ]}>
          <View style={!isCompact && styles.gridIllustration}>
            <ServiceIllustration
              serviceType={serviceType}
              width={isCompact ? 56 : 76}
            />
          </View>
          <Text
            variant={isCompact ? 'caption' : 'body'}
            weight="bold"
            isCentered={isCompact}>
            {t(`order.service.${serviceType}`)}
          </Text>
          {!isCompact && (
            <Caption>{t(`home.serviceHint.${serviceType}`)}</Caption>
          )}
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, paddingVertical: SPACING.sm, borderRadius: RADIUS.card},
  rowTile: {flexBasis: 0, alignItems: 'center'},
  gridTile: {flexBasis: '40%', paddingHorizontal: SPACING.md},
  gridIllustration: {alignSelf: 'flex-end', marginBottom: -SPACING.sm},
});
