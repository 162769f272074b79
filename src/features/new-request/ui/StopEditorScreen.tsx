import {usePreventRemove} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import {useState, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatStopKind} from '@/entities/order/model/orderText';
import {useColors} from '@/shared/theme/useColors';
import {Button} from '@/shared/ui/Button';
import {DiscardGuard} from '@/shared/ui/DiscardGuard';
import {IconButton} from '@/shared/ui/IconButton';
import {Divider, Row} from '@/shared/ui/Layout';
import {Screen, ScrollContent} from '@/shared/ui/Screen';
import type {RequestScreenProps} from '../model/requestRoutes';
import {usePinPicker} from '../model/usePinPicker';
import {useStopEditor} from '../model/useStopEditor';
import {PinMap} from './PinMap';
import {PlaceSearch} from './PlaceSearch';
import {StopFields} from './StopFields';
import {StopSequenceFields} from './StopSequenceFields';

type EditorMode = 'initialSearch' | 'map' | 'searchFromMap';

export function StopEditorScreen({
  route,
}: RequestScreenProps<'StopEditor'>): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const editor = useStopEditor(route.params);
  const picker = usePinPicker(editor.form);
  const {control} = editor.form;
  const [kind, index] = useWatch({control, name: ['kind', 'index']});
  const [mode, setMode] = useState<EditorMode>(
    editor.isExistingStop ? 'map' : 'initialSearch',
  );
  const title = formatStopKind(kind, editor.serviceType);

  usePreventRemove(mode === 'searchFromMap', () => setMode('map'));

  return (
    <>
      {mode !== 'map' ? (
        <PlaceSearch
          title={title}
          pinPosition={picker.position}
          onSelect={(position, address) => {
            picker.selectPosition(position, address);
            setMode('map');
          }}
        />
      ) : (
        <Screen
          title={title}
          headerAction={
            <IconButton
              variant="onHeader"
              icon={Search}
              label={t('stopEditor.search')}
              onPress={() => setMode('searchFromMap')}
            />
          }
          footer={
            <Row gap="sm" align="stretch">
              {editor.isExistingStop && (
                <Button
                  variant="secondary"
                  isFlexible
                  label={t('stopEditor.remove')}
                  onPress={editor.removeStop}
                />
              )}
              <Button
                isFlexible
                label={t('stopEditor.save')}
                isDisabled={picker.isOutsideMap || picker.isPanning}
                onPress={editor.saveStop}
              />
            </Row>
          }>
          <View style={styles.map}>
            <PinMap picker={picker} kind={kind} seq={index + 1} />
          </View>
          <Divider />
          <View style={[styles.fields, {backgroundColor: colors.card}]}>
            <ScrollContent>
              <StopFields control={control} />
              {editor.isExistingStop && <StopSequenceFields editor={editor} />}
            </ScrollContent>
          </View>
        </Screen>
      )}
      <DiscardGuard hasDraft={editor.hasDraft && mode === 'map'} />
    </>
  );
}

// The map has no base height, so an open keyboard shrinks it before the fields.
const styles = StyleSheet.create({
  map: {flex: 2, overflow: 'hidden'},
  fields: {flexGrow: 1, flexShrink: 1, flexBasis: 180},
});
