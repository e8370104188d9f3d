import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Party } from '@/api/types';
import {
  ActionButton,
  AppText,
  Dialog,
  IconButton,
  Notice,
  Screen,
  screenStyles,
  SegmentedControl,
} from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { spacing } from '@/theme';

import { CodePad } from './CodePad';
import { useCodeEntry } from './useCodeEntry';

export interface CodeSignature {
  code: string;
  isSignedByEcoOrganisme: boolean;
}

interface CodeScreenProps {
  title: string;
  codeHolder: Party;
  ecoOrganisme: Party | null;
  isEcoOrganismeInitial: boolean;
  isSaving?: boolean;
  errorMessage?: string;
  scrollRef?: Ref<ScrollView>;
  onConfirm(signature: CodeSignature): void;
  /** Shown above the code. */
  children: ReactNode;
}

/** The screen on which a producer types their code, the first time or after a refusal. */
export function CodeScreen({
  title,
  codeHolder,
  ecoOrganisme,
  isEcoOrganismeInitial,
  isSaving,
  errorMessage,
  scrollRef,
  onConfirm,
  children,
}: CodeScreenProps): ReactElement {
  const { t } = useI18n();
  const entry = useCodeEntry();
  const [owner, setOwner] = useState(isEcoOrganismeInitial ? 'ecoOrganisme' : 'producer');
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const signingEcoOrganisme = owner === 'ecoOrganisme' ? ecoOrganisme : null;

  function confirm(): void {
    const code = entry.readCode();
    if (code) onConfirm({ code, isSignedByEcoOrganisme: signingEcoOrganisme !== null });
  }

  return (
    <Screen
      title={title}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="help-circle-outline"
          label={t.signing.help.open}
          onPress={() => setIsHelpOpen(true)}
        />
      }
      footer={
        <>
          {errorMessage !== undefined && <Notice tone="failed" message={errorMessage} />}
          <ActionButton
            size="lg"
            icon="checkmark"
            label={t.common.confirm}
            isLoading={isSaving}
            hasActivationDelay
            onPress={confirm}
          />
        </>
      }
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[screenStyles.content, styles.content]}
      >
        {children}
        {ecoOrganisme && (
          <SegmentedControl
            label={t.signing.codeOwner}
            options={[
              { value: 'producer', label: t.signing.producer },
              { value: 'ecoOrganisme', label: t.signing.ecoOrganisme },
            ]}
            value={owner}
            onChange={setOwner}
          />
        )}
        <CodePad entry={entry} holderName={(signingEcoOrganisme ?? codeHolder).name} />
      </ScrollView>
      {isHelpOpen && (
        <Dialog title={t.signing.help.title} onClose={() => setIsHelpOpen(false)}>
          <AppText variant="lead">{t.signing.help.message}</AppText>
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingVertical: spacing.sm },
});
