import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {DomainError} from '@domain/errors';
import {translateError} from '../i18n/errorText';
import {useLanguage} from '../i18n/useLanguage';
import {TONE_COLORS, type Tone} from '../theme/colors';
import {RADIUS, SPACING} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Spans the screen's width with square corners. */
  isBanner?: boolean;
}

export function Notice({
  text,
  tone = 'info',
  icon = Info,
  isBanner,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const toneColors = TONE_COLORS[tone];

  return (
    <Row
      accessible
      role={tone === 'accent' ? 'alert' : 'status'}
      aria-live="polite"
      align="flex-start"
      style={[
        styles.notice,
        isBanner && styles.banner,
        {backgroundColor: colors[toneColors.tint]},
      ]}>
      <Icon icon={icon} color={toneColors.text} />
      <Text weight="medium" color={toneColors.text} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

export function ErrorNotice({
  error,
}: {
  error: DomainError | null;
}): ReactElement | null {
  useLanguage();
  return (
    error && (
      <Notice tone="accent" icon={CircleAlert} text={translateError(error)} />
    )
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
  banner: {paddingHorizontal: SPACING.lg, borderRadius: 0},
  text: {flex: 1, fontSize: 14, lineHeight: 21},
});
