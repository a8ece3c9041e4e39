import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api } from '@/api/api';
import { CardGroup } from '@/components/CardGroup';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';

import { DeleteAccountRow } from './DeleteAccountRow';
import { RowGroup } from './RowGroup';
import { SettingsRow } from './SettingsRow';
import { SignOutRow } from './SignOutRow';

const EXPORT_FILE_NAME = 'gavelpaw-data.json';

function ExportRow() {
  const { t } = useTranslation('settings');
  const { shareSheet } = useServices();
  const [fetchExport] = api.useLazyExportAccountQuery();
  const exportAction = useAsyncAction(async () => {
    const accountData = await fetchExport().unwrap();
    await shareSheet.shareJsonFile(EXPORT_FILE_NAME, JSON.stringify(accountData, null, 2));
  });

  return (
    <>
      <SettingsRow
        icon="download-outline"
        label={t('account.export')}
        hasChevron
        isPending={exportAction.isPending}
        onPress={exportAction.run}
      />
      {exportAction.error !== undefined && (
        <View style={styles.exportError}>
          <ErrorBanner error={exportAction.error} onRetry={exportAction.run} />
        </View>
      )}
    </>
  );
}

export function AccountSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();

  return (
    <CardGroup title={t('account.section')}>
      <RowGroup>
        <SettingsRow
          icon="chatbubbles-outline"
          label={t('account.help')}
          hasChevron
          onPress={() => navigation.navigate('Help')}
        />
        <SettingsRow
          icon="key-outline"
          label={t('password.title')}
          hasChevron
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ExportRow />
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>
    </CardGroup>
  );
}

const styles = StyleSheet.create({ exportError: { marginBottom: spacing.md } });
