import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SELECTABLE_ROLES, type SelectableRole} from '@domain/user';
import {SPACING} from '@/shared/theme/tokens';
import {useColors} from '@/shared/theme/useColors';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {ServiceIllustration} from '@/shared/ui/illustrations/ServiceIllustration';
import {Row} from '@/shared/ui/Layout';
import {Caption, Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';

interface RoleCardsProps {
  value: SelectableRole;
  onChange: (role: SelectableRole) => void;
}

export function RoleCards({value, onChange}: RoleCardsProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();

  return (
    <Row
      role="radiogroup"
      aria-label={t('account.roleTitle')}
      gap="md"
      align="stretch">
      {SELECTABLE_ROLES.map(role => {
        const isSelected = role === value;
        return (
          <Touchable
            key={role}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(role)}
            style={styles.option}>
            <Card
              gap="xs"
              style={[
                styles.card,
                isSelected && {borderColor: colors.accentText},
              ]}>
              <Row align="flex-start" justify="space-between">
                <ServiceIllustration
                  serviceType={role === 'driver' ? 'delivery' : 'purchase'}
                  width={72}
                />
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  size={22}
                  color={isSelected ? 'accentText' : 'textSecondary'}
                />
              </Row>
              <Text variant="heading">{t(`common.role.${role}`)}</Text>
              <Caption>{t(`account.roleDescription.${role}`)}</Caption>
            </Card>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {flex: 1},
  card: {flexGrow: 1, padding: SPACING.md, borderWidth: 2},
});
