import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { PressableCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import type { Helpline } from '../helplines';

export function HelplineCard({ helpline }: { helpline: Helpline }) {
  const { t } = useTranslation('help');
  const isCall = 'phoneNumber' in helpline;
  const contact = isCall ? helpline.phoneNumber : helpline.hostname;
  const url = isCall ? `tel:${contact.replace(/\D/g, '')}` : `https://${contact}`;
  const topic = t(`topics.${helpline.topic}`);
  const openAction = useAsyncAction(() => Linking.openURL(url));

  return (
    <>
      <PressableCard
        role="link"
        accessibilityLabel={t(isCall ? 'callLabel' : 'visitLabel', {
          name: helpline.name,
          contact,
          topic,
        })}
        onPress={openAction.run}
      >
        <Row gap="md">
          <IconTile
            icon={isCall ? 'call-outline' : 'globe-outline'}
            tone={isCall ? 'partner' : 'primary'}
          />
          <Column isFlexible>
            <AppText variant="bodyBold">{topic}</AppText>
            <AppText variant="small" color="textSecondary">
              {helpline.name}
            </AppText>
            <AppText
              variant={isCall ? 'button' : 'smallBold'}
              color={isCall ? 'partner' : 'primary'}
            >
              {contact}
            </AppText>
          </Column>
        </Row>
      </PressableCard>
      {openAction.error !== undefined && (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          message={t(isCall ? 'callFailed' : 'visitFailed', { contact })}
        />
      )}
    </>
  );
}
