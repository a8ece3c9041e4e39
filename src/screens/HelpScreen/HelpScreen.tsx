import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { CardGroup } from '@/components/CardGroup';
import { IconLabel } from '@/components/IconLabel';
import { MascotPortrait } from '@/components/MascotPortrait';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';

import { HelplineCard } from './components/HelplineCard';
import { REGION_HELPLINES, WORLDWIDE_DIRECTORIES } from './helplines';

/** Makes no request and reads no account data, so it works offline and reveals nothing. */
export function HelpScreen() {
  const { t } = useTranslation('help');
  const [{ regionCode }] = useLocales();
  const region = regionCode === null ? undefined : REGION_HELPLINES[regionCode];

  return (
    <Screen title={t('title')}>
      <Card isHero>
        <Row gap="lg">
          <MascotPortrait mood="caring" tone="viewer" size={80} />
          <Column isFlexible gap="xs">
            <AppText role="heading" variant="heading">
              {t('heading')}
            </AppText>
            <AppText variant="small" color="textSecondary">
              {t('message')}
            </AppText>
          </Column>
        </Row>
      </Card>
      <Banner
        icon="warning-outline"
        tone="error"
        message={
          region ? t('emergency', { number: region.emergencyNumber }) : t('emergencyWithoutNumber')
        }
      />
      {region && (
        <CardGroup title={t('regionSection')}>
          {region.helplines.map((helpline) => (
            <HelplineCard key={helpline.name} helpline={helpline} />
          ))}
        </CardGroup>
      )}
      <Card gap="xs">
        <IconLabel icon="eye-outline" label={t('sharedPhoneTitle')} color="energy" />
        <AppText variant="small" color="textSecondary">
          {t('sharedPhoneMessage')}
        </AppText>
      </Card>
      <CardGroup title={t(region ? 'otherRegionsSection' : 'worldwideSection')}>
        {WORLDWIDE_DIRECTORIES.map((helpline) => (
          <HelplineCard key={helpline.name} helpline={helpline} />
        ))}
      </CardGroup>
    </Screen>
  );
}
