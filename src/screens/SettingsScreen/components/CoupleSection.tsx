import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api } from '@/api/api';
import type { Partner } from '@/api/generated';
import { ActionCard } from '@/components/ActionCard';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { CardGroup } from '@/components/CardGroup';
import { ConfirmButton } from '@/components/ConfirmButton';
import { showToast } from '@/components/showToast';
import { Column, Row } from '@/components/Stack';
import { useNow } from '@/hooks/useNow';
import { formatDate } from '@/i18n/time';
import { spacing } from '@/theme';

function PartnerCard({ partner }: { partner: Partner }) {
  const { t } = useTranslation('settings');
  const now = useNow();
  const [deleteLink] = api.useDeleteLinkMutation();

  async function unlinkPartner() {
    await deleteLink().unwrap();
    showToast('success', t('unlink.done'));
  }

  return (
    <Card>
      <Row gap="md">
        <Avatar name={partner.displayName} tone="partner" />
        <Column isFlexible>
          <AppText variant="bodyBold">{partner.displayName}</AppText>
          <AppText variant="small" color="textSecondary">
            {t('couple.linkedSince', { date: formatDate(partner.linkedAt, now) })}
          </AppText>
        </Column>
        <View style={styles.unlinkButton}>
          <ConfirmButton
            label={t('unlink.action')}
            variant="dangerText"
            title={t('unlink.title', { name: partner.displayName })}
            message={t('unlink.message')}
            confirmLabel={t('unlink.action')}
            cancelLabel={t('unlink.cancel')}
            onConfirm={unlinkPartner}
          />
        </View>
      </Row>
    </Card>
  );
}

export function CoupleSection({ partner }: { partner: Partner | null }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();

  return (
    <CardGroup title={t('couple.section')}>
      {partner ? (
        <PartnerCard partner={partner} />
      ) : (
        <ActionCard
          icon="person-add-outline"
          tone="primary"
          title={t('couple.link')}
          subtitle={t('couple.notLinked')}
          onPress={() => navigation.navigate('LinkPartner')}
        />
      )}
    </CardGroup>
  );
}

// Cancels the button's padding, so that its label aligns with the card's content.
const styles = StyleSheet.create({ unlinkButton: { marginHorizontal: -spacing.lg } });
