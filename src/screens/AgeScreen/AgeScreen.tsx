import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FormField } from '@/components/FormField';
import { FormScreen } from '@/components/FormScreen';
import { MascotMessage } from '@/components/MascotMessage';
import { MascotPrompt } from '@/components/MascotPrompt';
import { Screen } from '@/components/Screen';
import { Spacer } from '@/components/Stack';
import { birthYearSchema, getAgeEligibility } from '@/features/auth/schemas';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import type { ScreenProps } from '@/navigation/RootStack';

export function AgeScreen({ navigation }: ScreenProps<'Age'>) {
  const { t } = useTranslation('auth');
  const [isRefused, setIsRefused] = useState(false);
  const [undeterminedYear, setUndeterminedYear] = useState<number>();
  useAnnouncement(isRefused ? t('age.refusedMessage') : undefined);

  const { form, submission } = useSubmitForm({
    schema: birthYearSchema,
    defaultValues: { birthYear: '' },
    onSubmit: (values) => {
      Keyboard.dismiss();
      const birthYear = Number(values.birthYear);
      const eligibility = getAgeEligibility(birthYear);
      if (eligibility === 'eligible') navigation.navigate('SignUp', { birthYear });
      else if (eligibility === 'undetermined') setUndeterminedYear(birthYear);
      else setIsRefused(true);
    },
  });

  function answerBirthdayQuestion(hasPassed: boolean) {
    setUndeterminedYear(undefined);
    if (hasPassed && undeterminedYear)
      navigation.navigate('SignUp', { birthYear: undeterminedYear });
    else setIsRefused(true);
  }

  if (isRefused) {
    return (
      <Screen title={t('age.title')}>
        <Spacer />
        <MascotMessage
          mood="caring"
          title={t('age.refusedTitle')}
          message={t('age.refusedMessage')}
        />
        <Spacer />
        <Button
          label={t('age.help')}
          icon="chatbubbles-outline"
          variant="tonal"
          onPress={() => navigation.navigate('Help')}
        />
      </Screen>
    );
  }

  return (
    <FormScreen
      form={form}
      submission={submission}
      title={t('age.title')}
      submitLabel={t('age.submit')}
    >
      <MascotPrompt message={t('age.prompt')} />
      <FormField
        name="birthYear"
        label={t('age.label')}
        placeholder={t('age.placeholder')}
        hint={t('age.hint')}
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        onSubmitEditing={submission.run}
      />
      <Dialog
        isVisible={undeterminedYear !== undefined}
        mood="thinking"
        title={t('age.birthdayTitle')}
        message={t('age.birthdayMessage')}
        onClose={() => setUndeterminedYear(undefined)}
      >
        <Button
          label={t('age.birthdayYes')}
          variant="tonal"
          onPress={() => answerBirthdayQuestion(true)}
        />
        <Button
          label={t('age.birthdayNo')}
          variant="tonal"
          onPress={() => answerBirthdayQuestion(false)}
        />
      </Dialog>
    </FormScreen>
  );
}
