import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {STOP_KINDS} from '@domain/order';
import {formatStopKind} from '@/entities/order/model/orderText';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Divider, Row} from '@/shared/ui/Layout';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {Text} from '@/shared/ui/Text';
import type {StopEditorState} from '../model/useStopEditor';

export function StopSequenceFields({
  editor: {
    form: {control},
    serviceType,
    stopCount,
  },
}: {
  editor: StopEditorState;
}): ReactElement {
  const {t} = useTranslation();
  const {field: kind} = useController({control, name: 'kind'});
  const {field: index} = useController({control, name: 'index'});

  return (
    <>
      <Divider />
      <Row gap="sm">
        <Column isFlexible>
          <Text weight="bold" aria-live="polite">
            {t('stopEditor.sequence', {seq: index.value + 1, stopCount})}
          </Text>
        </Column>
        <IconButton
          icon={ArrowUp}
          label={t('stopEditor.moveUp')}
          isDisabled={index.value === 0}
          onPress={() => index.onChange(index.value - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={t('stopEditor.moveDown')}
          isDisabled={index.value === stopCount - 1}
          onPress={() => index.onChange(index.value + 1)}
        />
      </Row>
      <SegmentedControl
        label={t('stopEditor.kind')}
        options={STOP_KINDS}
        value={kind.value}
        getOptionLabel={option => formatStopKind(option, serviceType)}
        onChange={kind.onChange}
      />
    </>
  );
}
