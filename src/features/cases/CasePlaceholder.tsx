import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { Button } from '@/components/Button';
import { MascotMessage } from '@/components/MascotMessage';
import { QueryPlaceholder, type QueryStatus } from '@/components/QueryPlaceholder';
import { Screen } from '@/components/Screen';
import { Spacer } from '@/components/Stack';

/** The screen for a case that is loading, failed to load or does not exist for this user. */
export function CasePlaceholder({ title, query }: { title: string; query: QueryStatus }) {
  const { t } = useTranslation('cases');
  const navigation = useNavigation();
  const isMissing = query.error !== undefined && getErrorCode(query.error) === 'not_found';
  return (
    <Screen title={title}>
      {isMissing ? (
        <>
          <Spacer />
          <MascotMessage
            mood="confused"
            title={t('missing.title')}
            message={t('missing.message')}
          />
          <Spacer />
          <Button label={t('backHome')} variant="tonal" onPress={() => navigation.goBack()} />
        </>
      ) : (
        <QueryPlaceholder query={query} skeletonHeights={[260, 160, 160]} />
      )}
    </Screen>
  );
}
