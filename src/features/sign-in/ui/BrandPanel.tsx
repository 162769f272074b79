import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SERVICE_TYPES} from '@domain/order';
import {ILLUSTRATION_COLORS} from '@/shared/theme/colors';
import {SPACING} from '@/shared/theme/tokens';
import {ServiceIllustration} from '@/shared/ui/illustrations/ServiceIllustration';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {Wordmark} from '@/shared/ui/Wordmark';

const PREFERRED_HEIGHT = 290;
const MIN_HEIGHT_FOR_TILES = 270;
const MIN_HEIGHT_FOR_TAGLINE = 180;
const MIN_HEIGHT_FOR_WORDMARK = 48;

/** Gives up its height to the form when the keyboard opens, and drops the parts that no longer fit. */
export function BrandPanel(): ReactElement {
  const {t} = useTranslation();
  const [height, setHeight] = useState(PREFERRED_HEIGHT);
  const hasTagline = height >= MIN_HEIGHT_FOR_TAGLINE;

  return (
    <Column
      align="center"
      justify="center"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.panel}>
      {height >= MIN_HEIGHT_FOR_WORDMARK && (
        <Wordmark fontSize={hasTagline ? 72 : 28} />
      )}
      {hasTagline && (
        <>
          <Text variant="title" color="onAccent" allowFontScaling={false}>
            {t('common.appName', {lng: 'en'})}
          </Text>
          <Text color="onAccent" isCentered>
            {t('signIn.tagline')}
          </Text>
        </>
      )}
      {height >= MIN_HEIGHT_FOR_TILES && (
        <Row gap="md" style={styles.tiles}>
          {SERVICE_TYPES.map(serviceType => (
            <Column
              key={serviceType}
              align="center"
              justify="center"
              style={styles.tile}>
              <ServiceIllustration serviceType={serviceType} width={54} />
            </Column>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexBasis: PREFERRED_HEIGHT,
    flexGrow: 1,
    // Far above the form's factor of 1, so that this panel collapses before the form scrolls.
    flexShrink: 1_000,
    overflow: 'hidden',
  },
  tiles: {marginTop: SPACING.xl, marginBottom: SPACING.md},
  tile: {
    width: 68,
    height: 68,
    borderRadius: 20,
    backgroundColor: ILLUSTRATION_COLORS.white,
  },
});
