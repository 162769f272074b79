import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {object} from 'yup';
import type {CallableInput, CallableName} from '@domain/callables';
import {agentReasonSchema} from '@domain/schemas/money';
import {useCallable} from '../api/useCallable';
import {useSchemaForm} from '../lib/useSchemaForm';
import {Button} from './Button';
import {FormTextField} from './FormFields';
import {ErrorNotice} from './Notice';
import {Sheet} from './Sheet';

const reasonFormSchema = object({reason: agentReasonSchema});

interface ReasonSheetProps<Name extends CallableName> {
  callableName: Name;
  createInput: (reason: string) => CallableInput<Name>;
  reasonLabel: string;
  confirmLabel: string;
  /** Explains the action, above the reason field. */
  children: ReactNode;
}

/** A sheet route that asks for a reason, sends it to a callable, and closes on success. */
export function ReasonSheet<Name extends CallableName>({
  callableName,
  createInput,
  reasonLabel,
  confirmLabel,
  children,
}: ReasonSheetProps<Name>): ReactElement {
  const navigation = useNavigation();
  const {call, isLoading, error} = useCallable(callableName);
  const form = useSchemaForm(reasonFormSchema, {reason: ''});

  const submitReason = form.handleSubmit(async ({reason}) => {
    const outcome = await call(createInput(reason));
    if (outcome.isSuccess && navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Sheet onClose={navigation.goBack} isLocked={isLoading}>
      {children}
      <FormTextField control={form.control} name="reason" label={reasonLabel} />
      <ErrorNotice error={error} />
      <Button
        label={confirmLabel}
        requiresConnection
        isLoading={isLoading}
        onPress={submitReason}
      />
    </Sheet>
  );
}
