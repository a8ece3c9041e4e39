import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api } from '@/api/api';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Section } from '@/components/Section';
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
  const exporting = useAsyncAction(async () => {
    const accountData = await fetchExport().unwrap();
    await shareSheet.shareJsonFile(EXPORT_FILE_NAME, JSON.stringify(accountData, null, 2));
  });

  return (
    <>
      <SettingsRow
        icon="download-outline"
        label={t('account.export')}
        hasChevron
        isPending={exporting.isPending}
        onPress={exporting.run}
      />
      {exporting.error !== undefined && (
        <View style={styles.exportError}>
          <ErrorBanner error={exporting.error} onRetry={exporting.run} />
        </View>
      )}
    </>
  );
}

export function AccountSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();

  return (
    <Section title={t('account.section')}>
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
    </Section>
  );
}

const styles = StyleSheet.create({ exportError: { marginBottom: spacing.md } });
