import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZE, SPACING} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {IconButton} from './IconButton';
import {Row} from './Layout';
import {ScreenStatusBar} from './ScreenStatusBar';
import {Heading} from './Text';

interface HeaderProps {
  title: string;
  onBack?: () => void;
  action?: ReactNode;
  children?: ReactNode;
}

export function Header({
  title,
  onBack,
  action,
  children,
}: HeaderProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View style={{paddingTop: insets.top, backgroundColor: colors.header}}>
      <ScreenStatusBar hasDarkBackground />
      <Row gap="xs" style={styles.bar}>
        {onBack && (
          <IconButton
            variant="onHeader"
            icon={ArrowLeft}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        <Heading
          color="onAccent"
          numberOfLines={1}
          style={[styles.title, !onBack && styles.firstTitle]}>
          {title}
        </Heading>
        {action}
      </Row>
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {minHeight: SIZE.header, paddingHorizontal: 6},
  title: {flex: 1},
  firstTitle: {marginHorizontal: 10},
  content: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
});
