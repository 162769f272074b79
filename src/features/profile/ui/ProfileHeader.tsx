import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {User} from '@domain/user';
import {formatDisplayPhone, joinDetails} from '@/shared/i18n/format';
import {Avatar} from '@/shared/ui/Avatar';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';

export function ProfileHeader({user}: {user: User}): ReactElement {
  const {t} = useTranslation();
  return (
    <Row gap="lg">
      <Avatar name={user.name} photoUrl={user.photoUrl} size={72} />
      <Column isFlexible>
        <Text variant="title" color="onAccent" numberOfLines={2}>
          {user.name}
        </Text>
        <Text color="onAccent">
          {joinDetails(
            t(`common.role.${user.role}`),
            formatDisplayPhone(user.phone),
          )}
        </Text>
      </Column>
    </Row>
  );
}
