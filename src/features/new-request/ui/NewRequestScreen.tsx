import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useAvailableAmount} from '@/entities/wallet/model/useAvailableAmount';
import {useSchemaForm} from '@/shared/lib/useSchemaForm';
import type {ScreenProps} from '@/shared/navigation/routes';
import {DiscardGuard} from '@/shared/ui/DiscardGuard';
import {LiveContent} from '@/shared/ui/LiveContent';
import {Screen} from '@/shared/ui/Screen';
import type {RequestRoutes} from '../model/requestRoutes';
import {createRequestSchema} from '../model/requestSchema';
import type {RequestValues} from '../model/requestValues';
import {useInitialValues} from '../model/useInitialValues';
import {useSubmitRequest} from '../model/useSubmitRequest';
import {RequestFormScreen} from './RequestFormScreen';
import {StopEditorScreen} from './StopEditorScreen';

const Stack = createNativeStackNavigator<RequestRoutes>();

function RequestNavigator({
  initialValues,
}: {
  initialValues: RequestValues;
}): ReactElement {
  const form = useSchemaForm(
    createRequestSchema(useAvailableAmount()),
    initialValues,
  );
  const submission = useSubmitRequest();

  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="RequestForm">
          {props => <RequestFormScreen {...props} submission={submission} />}
        </Stack.Screen>
        <Stack.Screen name="StopEditor" component={StopEditorScreen} />
      </Stack.Navigator>
      <DiscardGuard
        hasDraft={form.formState.isDirty && !submission.isCreated}
      />
    </FormProvider>
  );
}

export function NewRequestScreen({
  route,
}: ScreenProps<'NewRequest'>): ReactElement {
  const {t} = useTranslation();
  const initialValues = useInitialValues(route.params);

  return initialValues.data ? (
    <RequestNavigator initialValues={initialValues.data} />
  ) : (
    <Screen title={t('newRequest.title')}>
      <LiveContent source={initialValues}>{() => null}</LiveContent>
    </Screen>
  );
}
