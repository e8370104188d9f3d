import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ActionButton, ErrorNotice, LeaveGuard, Notice, Screen, TextField } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { validateEmail } from '@/domain/validation';
import { useActions } from '@/hooks/useActions';
import { useSession } from '@/hooks/useSession';
import { getValidationMessage } from '@/i18n/errorMessages';

import { FeatureIntro } from './FeatureIntro';

interface AlertAddressFormProps {
  /** Empty when the alerts are off. */
  savedEmail: string;
}

export function AlertAddressForm({ savedEmail }: AlertAddressFormProps): ReactElement {
  const { t } = useI18n();
  const texts = t.alertAddress;
  const { saveAlertSettings } = useActions();
  const { env } = useSession();
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const email = (typedText ?? savedEmail).trim();
  const validationCode = email === '' ? null : validateEmail(email);
  const isEdited = email !== savedEmail;

  const save = useMutation({
    mutationFn: () => saveAlertSettings({ email: email || null }),
    onSuccess() {
      setTypedText(null);
      setIsErrorShown(false);
      Keyboard.dismiss();
    },
  });

  function handleSave(): void {
    setIsErrorShown(true);
    if (!validationCode) save.mutate();
  }

  return (
    <Screen
      title={texts.title}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <ActionButton
            size="lg"
            label={t.common.save}
            isLoading={save.isPending}
            onPress={handleSave}
          />
        </>
      }
    >
      <TextField
        label={texts.email}
        hint={texts.emailHint}
        value={typedText ?? savedEmail}
        onChangeText={setTypedText}
        onSubmitEditing={handleSave}
        error={isErrorShown ? getValidationMessage(t, validationCode) : undefined}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="done"
      />
      {!isEdited && (
        <Notice
          tone={savedEmail ? 'synced' : 'neutral'}
          message={savedEmail ? texts.enabled(savedEmail) : texts.disabled}
        />
      )}
      {env === 'sandbox' && <Notice tone="neutral" icon="school-outline" message={texts.sandbox} />}
      <FeatureIntro icon="mail-outline" title={texts.introTitle} message={texts.intro} />
      <LeaveGuard isActive={isEdited} />
    </Screen>
  );
}
