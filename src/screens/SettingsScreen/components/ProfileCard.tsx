import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';

export function ProfileCard({ profile: { displayName, email } }: { profile: Profile }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();

  return (
    <PressableCard
      accessibilityLabel={t('editNameLabel', { name: displayName, email })}
      onPress={() => navigation.navigate('EditName')}
    >
      <Row gap="md">
        <Avatar name={displayName} tone="viewer" size={56} />
        <Column isFlexible>
          <AppText variant="bodyBold">{displayName}</AppText>
          <AppText variant="small" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </AppText>
        </Column>
        <Icon name="pencil" color="textSecondary" size={20} />
      </Row>
    </PressableCard>
  );
}
