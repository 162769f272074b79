import {useRef, type ComponentType, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {SERVICE_TYPES, type ServiceType} from '@domain/order';
import {Button} from '@/shared/ui/Button';
import {ErrorNotice} from '@/shared/ui/Notice';
import {Screen, ScrollContent} from '@/shared/ui/Screen';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import type {RequestScreenProps} from '../model/requestRoutes';
import {useRequestForm} from '../model/useRequestForm';
import type {RequestSubmission} from '../model/useSubmitRequest';
import {DeliveryCard} from './DeliveryCard';
import {ParcelCard} from './ParcelCard';
import {PaymentCard} from './PaymentCard';
import {PurchaseCard} from './PurchaseCard';
import {RideCard} from './RideCard';
import {StopsCard} from './StopsCard';

const DETAILS_CARDS: Record<ServiceType, ComponentType> = {
  delivery: DeliveryCard,
  purchase: PurchaseCard,
  parcel: ParcelCard,
  ride: RideCard,
};

export function RequestFormScreen({
  navigation,
  submission,
}: RequestScreenProps<'RequestForm'> & {
  submission: RequestSubmission;
}): ReactElement {
  const {t} = useTranslation();
  const {control, handleSubmit, trigger} = useRequestForm();
  const {
    field: {value: serviceType, onChange: setServiceType},
  } = useController({control, name: 'serviceType'});
  const scrollRef = useRef<ScrollView>(null);
  const DetailsCard = DETAILS_CARDS[serviceType];

  function changeService(nextServiceType: ServiceType): void {
    setServiceType(nextServiceType);
    trigger('stops');
  }

  function submitForm(): void {
    // An invalid text field scrolls into view when it receives focus; the stops have no input.
    handleSubmit(submission.submitRequest, errors => {
      if (errors.stops) {
        scrollRef.current?.scrollTo({y: 0});
      }
    })();
  }

  return (
    <Screen
      title={t('newRequest.title')}
      footer={
        <>
          <ErrorNotice error={submission.error} />
          <Button
            label={t('newRequest.submit')}
            requiresConnection
            isLoading={submission.isLoading}
            onPress={submitForm}
          />
        </>
      }>
      <ScrollContent ref={scrollRef}>
        <SegmentedControl
          label={t('newRequest.serviceLabel')}
          options={SERVICE_TYPES}
          value={serviceType}
          getOptionLabel={option => t(`order.service.${option}`)}
          onChange={changeService}
        />
        <StopsCard
          serviceType={serviceType}
          onEdit={target => navigation.navigate('StopEditor', target)}
        />
        <DetailsCard />
        <PaymentCard />
      </ScrollContent>
    </Screen>
  );
}
