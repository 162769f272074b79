import type {ReactElement} from 'react';
import type {ScreenProps} from '@/shared/navigation/routes';
import {Sheet} from '@/shared/ui/Sheet';
import {useTopUp} from '../model/useTopUp';
import {TopUpForm} from './TopUpForm';
import {TopUpResult} from './TopUpResult';

export function TopUpSheet({
  route,
  navigation,
}: ScreenProps<'TopUp'>): ReactElement {
  const topUp = useTopUp(route.params?.suggestedAmount);

  return (
    <Sheet onClose={navigation.goBack} isLocked={topUp.isLoading}>
      {topUp.outcome ? (
        <TopUpResult
          topUp={topUp}
          outcome={topUp.outcome}
          onClose={navigation.goBack}
        />
      ) : (
        <TopUpForm topUp={topUp} />
      )}
    </Sheet>
  );
}
