import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount, AmountSummary} from '@/shared/ui/Amount';
import {Card} from '@/shared/ui/Card';
import {Column, Divider} from '@/shared/ui/Layout';
import {LiveSection} from '@/shared/ui/LiveContent';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {SkeletonBlock} from '@/shared/ui/Skeleton';
import {Caption} from '@/shared/ui/Text';
import {EARNINGS_PERIODS, type EarningsPeriod} from '../model/periods';
import {
  calculateEarnedAmount,
  useEarnings,
  type Earnings,
} from '../model/useEarnings';
import {WeekChart} from './WeekChart';

const TOTALS_SKELETON = (
  <>
    <SkeletonBlock width="50%" height={65} />
    <SkeletonBlock height={134} />
    <SkeletonBlock height={52} />
  </>
);

function PeriodTotals({
  earnings,
  period,
}: {
  earnings: Earnings;
  period: EarningsPeriod;
}): ReactElement {
  const {t} = useTranslation();
  const totals = earnings[period];

  return (
    <>
      <Column>
        <Caption>
          {t('earnings.orderCount', {count: totals.orderCount})}
        </Caption>
        <Amount variant="display" amount={calculateEarnedAmount(totals)} />
      </Column>
      {period === 'week' && <WeekChart dailyAmounts={earnings.dailyAmounts} />}
      <Divider />
      <AmountSummary
        lines={[
          {label: t('earnings.cash'), amount: totals.cashAmount},
          {label: t('earnings.wallet'), amount: totals.walletAmount},
        ]}
      />
    </>
  );
}

export function EarningsSummary(): ReactElement {
  const {t} = useTranslation();
  const earnings = useEarnings();
  const [period, setPeriod] = useState<EarningsPeriod>('week');

  return (
    <Column gap="md">
      <SegmentedControl
        label={t('earnings.periodLabel')}
        options={EARNINGS_PERIODS}
        value={period}
        getOptionLabel={option => t(`earnings.period.${option}`)}
        onChange={setPeriod}
      />
      <Card>
        <LiveSection source={earnings} skeleton={TOTALS_SKELETON}>
          {data => <PeriodTotals earnings={data} period={period} />}
        </LiveSection>
      </Card>
    </Column>
  );
}
