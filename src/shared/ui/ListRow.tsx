import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../theme/colors';
import {SIZE} from '../theme/tokens';
import {Icon} from './Icon';
import {Column, Row} from './Layout';
import {Caption, Text} from './Text';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  titleColor?: ColorName;
  isTitleBold?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  titleColor,
  isTitleBold,
  onPress,
}: ListRowProps): ReactElement {
  const row = (
    <Row gap="md" style={styles.row}>
      {leading}
      <Column isFlexible>
        <Text
          weight={isTitleBold ? 'bold' : 'medium'}
          color={titleColor}
          numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Caption>{subtitle}</Caption>
        ) : (
          subtitle
        )}
      </Column>
      {trailing ??
        (onPress && <Icon icon={ChevronRight} color="textSecondary" />)}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

const styles = StyleSheet.create({
  row: {minHeight: SIZE.touchTarget},
});
