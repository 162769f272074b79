import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatEgp, formatPounds} from '../i18n/format';
import type {ColorName} from '../theme/colors';
import {Column, Divider, Row} from './Layout';
import {Caption, Text} from './Text';

interface AmountProps {
  amount: number;
  variant?: 'display' | 'title' | 'heading';
  color?: ColorName;
}

/** A large number with a small currency label. */
export function Amount({
  amount,
  variant = 'title',
  color,
}: AmountProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Row gap="xs" align="baseline" accessible aria-label={formatEgp(amount)}>
      <Text variant={variant} color={color}>
        {formatPounds(amount)}
      </Text>
      <Caption weight="medium" color={color ?? 'textSecondary'}>
        {t('common.currency')}
      </Caption>
    </Row>
  );
}

export interface AmountLine {
  label: string;
  amount: number;
}

function AmountRow({
  label,
  amount,
  isTotal,
}: AmountLine & {isTotal?: boolean}): ReactElement {
  const variant = isTotal ? 'heading' : 'body';
  return (
    <Row gap="md" accessible aria-label={`${label}: ${formatEgp(amount)}`}>
      <Column isFlexible>
        <Text
          variant={variant}
          color={isTotal ? 'textPrimary' : 'textSecondary'}>
          {label}
        </Text>
      </Column>
      <Text variant={variant} weight={isTotal ? 'bold' : 'medium'}>
        {formatEgp(amount)}
      </Text>
    </Row>
  );
}

export function AmountSummary({
  lines,
  total,
}: {
  lines: AmountLine[];
  total?: AmountLine;
}): ReactElement {
  return (
    <Column gap="sm">
      {lines.map(line => (
        <AmountRow key={line.label} {...line} />
      ))}
      {total && <Divider />}
      {total && <AmountRow {...total} isTotal />}
    </Column>
  );
}
