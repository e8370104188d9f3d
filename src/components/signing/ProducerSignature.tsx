import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';

import type { Party } from '@/api/types';
import { AppText, ChipRow, ChoiceChip, LeaveGuard, TextField } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { compareLoads, listLoadChanges } from '@/domain/draft';
import type { SigningDraft } from '@/domain/types';
import { validateSignerName } from '@/domain/validation';
import { useActions } from '@/hooks/useActions';
import { useBatch } from '@/hooks/useBatch';
import { useRecentSigners } from '@/hooks/useRecentSigners';
import { getValidationMessage } from '@/i18n/errorMessages';
import { spacing } from '@/theme';

import { CodeScreen, type CodeSignature } from './CodeScreen';
import { SlipsPreview } from './SlipsPreview';
import { useCodeLayout } from './useCodeLayout';

interface ProducerSignatureProps {
  draft: SigningDraft;
  codeHolder: Party;
}

export function ProducerSignature({ draft, codeHolder }: ProducerSignatureProps): ReactElement {
  const { t } = useI18n();
  const { setProducerSignature, clearProducerCode } = useActions();
  const { isCompact } = useCodeLayout(draft.ecoOrganisme !== null);
  const isSubmitted = useBatch(draft.batchId) !== null;
  const recentSigners = useRecentSigners(draft.stop.id);
  const scrollRef = useRef<ScrollView>(null);
  const [signerName, setSignerName] = useState(recentSigners[0] ?? '');
  const [areSignersShown, setAreSignersShown] = useState(false);
  const [isNameChecked, setIsNameChecked] = useState(false);
  const nameError = validateSignerName(signerName);
  const isNameTyped = signerName.trim() !== '' && !recentSigners.includes(signerName);
  const slips = compareLoads(draft).map(({ slip, load }) => ({ ...slip, ...load }));

  useFocusEffect(useCallback(() => clearProducerCode(), [clearProducerCode]));

  function selectSigner(name: string): void {
    setSignerName(name);
    setAreSignersShown(false);
    Keyboard.dismiss();
  }

  function confirm(signature: CodeSignature): void {
    if (nameError) {
      setIsNameChecked(true);
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    setProducerSignature({ ...signature, signerName });
    router.navigate('/sign/review');
  }

  return (
    <CodeScreen
      title={t.signing.title}
      subtitle={isCompact ? t.signing.greeting : undefined}
      codeHolder={codeHolder}
      ecoOrganisme={draft.ecoOrganisme}
      isEcoOrganismeInitial={false}
      scrollRef={scrollRef}
      onConfirm={confirm}
    >
      {!isCompact && <AppText variant="title">{t.signing.greeting}</AppText>}
      <View style={isCompact ? styles.compactLayout : styles.fullLayout}>
        <SlipsPreview slips={slips} isCompact={isCompact} />
        <View style={isCompact && styles.compactName}>
          <TextField
            label={t.signing.signerName}
            placeholder={t.signing.signerPlaceholder}
            value={signerName}
            onChangeText={setSignerName}
            onFocus={() => setAreSignersShown(recentSigners.length > 0)}
            onSubmitEditing={() => setAreSignersShown(false)}
            error={getValidationMessage(t, isNameChecked ? nameError : null)}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            selectTextOnFocus
          />
        </View>
      </View>
      {areSignersShown && (
        <View role="radiogroup" aria-label={t.signing.recentSigners}>
          <ChipRow>
            {recentSigners.map((name) => (
              <ChoiceChip
                key={name}
                label={name}
                icon="time-outline"
                isSelected={name === signerName}
                onPress={() => selectSigner(name)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <LeaveGuard isActive={!isSubmitted && (isNameTyped || listLoadChanges(draft).length > 0)} />
    </CodeScreen>
  );
}

const styles = StyleSheet.create({
  fullLayout: { gap: 12 },
  compactLayout: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  compactName: { flexGrow: 1, flexBasis: 180 },
});
