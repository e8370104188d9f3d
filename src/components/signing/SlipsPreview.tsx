import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Slip } from '@/api/types';
import { SlipRow } from '@/components/slip/SlipRow';
import { AppText, Dialog, Icon, IconLine, RowGroup, Touchable } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useTheme } from '@/contexts/ThemeContext';
import { sumGrams } from '@/domain/quantities';
import { useSession } from '@/hooks/useSession';
import { radii, spacing } from '@/theme';

const PREVIEW_LINE_COUNT = 3;

interface SlipsPreviewProps {
  slips: Slip[];
  /** Shows the count and the total only. */
  isCompact: boolean;
}

/** What the producer signs, read-only. A press opens every slip in full. */
export function SlipsPreview({ slips, isCompact }: SlipsPreviewProps): ReactElement {
  const { colors } = useTheme();
  const { t, format } = useI18n();
  const carrierName = useSession().company?.name ?? '';
  const [isOpen, setIsOpen] = useState(false);
  const totalGrams = sumGrams(slips);
  const load = format.formatLoad(slips.length, totalGrams);
  const listedSlips =
    slips.length > PREVIEW_LINE_COUNT ? slips.slice(0, PREVIEW_LINE_COUNT - 1) : slips;

  return (
    <>
      <Touchable
        aria-label={`${t.signing.seeSlips}, ${load}`}
        onPress={() => setIsOpen(true)}
        style={[styles.preview, { backgroundColor: colors.brandTint }]}
      >
        {isCompact ? (
          <View style={styles.line}>
            <View style={styles.compactTexts}>
              <AppText variant="captionStrong" color="brandForeground">
                {t.common.slipCount(slips.length)}
              </AppText>
              {totalGrams > 0 && (
                <AppText variant="heading">{format.formatTonnes(totalGrams)}</AppText>
              )}
            </View>
            <Icon name="chevron-forward" size={18} color="brandForeground" />
          </View>
        ) : (
          <>
            <View style={styles.line}>
              <AppText variant="heading" color="brandForeground" style={styles.fill}>
                {t.signing.invitation(load)}
              </AppText>
              <Icon name="chevron-forward" size={20} color="brandForeground" />
            </View>
            {listedSlips.map(({ id, wasteLabel, quantityGrams }) => (
              <View key={id} style={styles.line}>
                <AppText numberOfLines={1} style={styles.fill}>
                  {wasteLabel}
                </AppText>
                {quantityGrams !== null && (
                  <AppText variant="bodyStrong">{format.formatTonnes(quantityGrams)}</AppText>
                )}
              </View>
            ))}
            {listedSlips.length < slips.length && (
              <AppText color="foregroundSubtle">
                {t.signing.moreSlips(slips.length - listedSlips.length)}
              </AppText>
            )}
          </>
        )}
      </Touchable>
      {isOpen && (
        <Dialog title={t.signing.slipsTitle} onClose={() => setIsOpen(false)}>
          <AppText variant="lead">{t.signing.handover(carrierName)}</AppText>
          <RowGroup>
            {slips.map((slip) => (
              <SlipRow key={slip.id} slip={slip}>
                <IconLine icon="flag-outline" text={t.signing.destination(slip.destination.name)} />
              </SlipRow>
            ))}
          </RowGroup>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  compactTexts: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1 },
});
