import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {MAX_MESSAGE_LENGTH} from '@domain/limits';
import {messageTextSchema} from '@domain/schemas/conversations';
import {detectTextDirection} from '../lib/textDirection';
import {SIZE, SPACING} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';
import {FieldError} from './TextField';
import {TextInput} from './TextInput';

interface MessageComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Receives valid, trimmed text. The caller clears `value` once the message is safe. */
  onSend: (text: string) => void;
  isSending?: boolean;
  isSendDisabled?: boolean;
}

export function MessageComposer({
  value,
  onChangeText,
  onSend,
  isSending = false,
  isSendDisabled = false,
}: MessageComposerProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const text = value.trim();
  const isValid = messageTextSchema.isValidSync(text);

  return (
    <Column gap="xs">
      {text !== '' && !isValid && (
        <FieldError
          text={t('fieldErrors.tooLong', {limit: MAX_MESSAGE_LENGTH})}
        />
      )}
      <Row gap="sm" align="flex-end">
        <TextInput
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          value={value}
          onChangeText={onChangeText}
          style={[
            styles.input,
            {borderColor: colors.outline},
            text !== '' && styles[detectTextDirection(text)],
          ]}
        />
        {isSending ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.accentText}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            variant="primary"
            icon={SendHorizontal}
            label={t('chat.send')}
            isDisabled={!isValid || isSendDisabled}
            onPress={() => onSend(text)}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    maxHeight: 120,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: SIZE.touchTarget / 2,
    textAlignVertical: 'center',
  },
  ltr: {textAlign: 'left', writingDirection: 'ltr'},
  rtl: {textAlign: 'right', writingDirection: 'rtl'},
  spinner: {width: SIZE.touchTarget, height: SIZE.touchTarget},
});
