import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Party } from '@/api/types';
import {
  ActionButton,
  AppText,
  Dialog,
  ErrorNotice,
  IconButton,
  Screen,
  screenStyles,
  SegmentedControl,
} from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { spacing } from '@/theme';

import { CodePad } from './CodePad';
import { useCodeEntry } from './useCodeEntry';
import { useCodeLayout } from './useCodeLayout';

export interface CodeSignature {
  code: string;
  isSignedByEcoOrganisme: boolean;
}

interface CodeScreenProps {
  title: string;
  subtitle?: string;
  codeHolder: Party;
  ecoOrganisme: Party | null;
  isEcoOrganismeInitial: boolean;
  isSaving?: boolean;
  saveError?: Error | null;
  scrollRef?: Ref<ScrollView>;
  onConfirm(signature: CodeSignature): void;
  /** Shown above the code. */
  children: ReactNode;
}

/** The screen on which a producer types their code, the first time or after a refusal. */
export function CodeScreen({
  title,
  subtitle,
  codeHolder,
  ecoOrganisme,
  isEcoOrganismeInitial,
  isSaving,
  saveError = null,
  scrollRef,
  onConfirm,
  children,
}: CodeScreenProps): ReactElement {
  const { t } = useI18n();
  const entry = useCodeEntry();
  const { hasFooter } = useCodeLayout(ecoOrganisme !== null);
  const [owner, setOwner] = useState(isEcoOrganismeInitial ? 'ecoOrganisme' : 'producer');
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const signingEcoOrganisme = owner === 'ecoOrganisme' ? ecoOrganisme : null;

  function confirm(): void {
    if (isSaving) return;
    const code = entry.readCode();
    if (code) onConfirm({ code, isSignedByEcoOrganisme: signingEcoOrganisme !== null });
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="help-circle-outline"
          label={t.signing.help.open}
          onPress={() => setIsHelpOpen(true)}
        />
      }
      footer={
        hasFooter && (
          <ActionButton
            size="lg"
            icon="checkmark"
            label={t.common.confirm}
            isLoading={isSaving}
            hasActivationDelay
            onPress={confirm}
          />
        )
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
            isQuiet
            label={t.signing.codeOwner}
            options={[
              { value: 'producer', label: t.signing.producer },
              { value: 'ecoOrganisme', label: t.signing.ecoOrganisme },
            ]}
            value={owner}
            onChange={setOwner}
          />
        )}
        <ErrorNotice error={saveError} />
        <CodePad
          entry={entry}
          holderName={(signingEcoOrganisme ?? codeHolder).name}
          onConfirm={hasFooter ? undefined : confirm}
        />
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
