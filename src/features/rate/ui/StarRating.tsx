import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AccessibilityActionEvent, ImageSourcePropType} from 'react-native';
import {AirbnbRating, type TapRatingProps} from 'react-native-ratings';
import {MAX_RATING_STARS} from '@domain/limits';
import {SIZE} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {Column} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import starImage from './star.png';

/** The library's types omit the documented `unSelectedColor` and declare `starImage` as a string. */
const Stars = AirbnbRating as ComponentType<
  Omit<TapRatingProps, 'starImage'>
> as ComponentType<
  Omit<TapRatingProps, 'starImage'> & {
    starImage: ImageSourcePropType;
    unSelectedColor: string;
  }
>;

/** Indexed by the number of stars. */
const LABEL_KEYS = [
  'none',
  'veryBad',
  'bad',
  'okay',
  'good',
  'excellent',
] as const;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface StarRatingProps {
  /** 0 until a star is selected. */
  stars: number;
  /** Without it the rating is read-only. */
  onChange?: (stars: number) => void;
}

/** The library's stars have no accessible names, so screen readers get one slider. */
export function StarRating({stars, onChange}: StarRatingProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const valueText = t(`rating.starLabels.${LABEL_KEYS[stars] ?? 'none'}`);

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChange?.(Math.min(MAX_RATING_STARS, Math.max(1, stars + step)));
  }

  return (
    <Column
      gap="xs"
      accessible
      accessibilityRole="adjustable"
      aria-label={t('rating.starsLabel')}
      aria-disabled={!onChange}
      aria-valuemin={0}
      aria-valuemax={MAX_RATING_STARS}
      aria-valuenow={stars}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}>
      <Stars
        count={MAX_RATING_STARS}
        defaultRating={stars}
        size={SIZE.touchTarget}
        starImage={starImage}
        selectedColor={colors.star}
        unSelectedColor={colors.outline}
        showRating={false}
        isDisabled={!onChange}
        onFinishRating={onChange}
      />
      <Text
        weight="bold"
        color={stars === 0 ? 'textSecondary' : 'textPrimary'}
        isCentered>
        {valueText}
      </Text>
    </Column>
  );
}
