import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Inset} from './Card';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';

interface StepperProps {
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (direction: 1 | -1) => void;
  /** The current value. */
  children: ReactNode;
}

export function Stepper({
  canDecrease,
  canIncrease,
  onStep,
  children,
}: StepperProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Inset>
      <Row gap="sm">
        <IconButton
          variant="card"
          icon={Minus}
          label={t('common.decrease')}
          isDisabled={!canDecrease}
          onPress={() => onStep(-1)}
        />
        <Column align="center" isFlexible>
          {children}
        </Column>
        <IconButton
          variant="card"
          icon={Plus}
          label={t('common.increase')}
          isDisabled={!canIncrease}
          onPress={() => onStep(1)}
        />
      </Row>
    </Inset>
  );
}
