import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText, ErrorNotice, IconButton, Notice } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useActions } from '@/hooks/useActions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSlipPdf } from '@/hooks/useSlipPdf';
import { spacing } from '@/theme';

/** The footer is pinned, so larger text would cover the QR code on a small phone. */
const MAX_CAPTION_SCALE = 1.3;

interface PdfActionsProps {
  slipId: string;
}

export function PdfActions({ slipId }: PdfActionsProps): ReactElement {
  const { t, format } = useI18n();
  const { openSlipPdf, shareSlipPdf, refreshRoute } = useActions();
  const isOnline = useIsOnline();
  const pdf = useSlipPdf(slipId);
  const handOver = useMutation({ mutationFn: (action: typeof openSlipPdf) => action(slipId) });

  if (!pdf) {
    return (
      <>
        <Notice tone="pending" icon="document-outline" message={t.roadside.pdfMissing} />
        {isOnline && (
          <ActionButton size="lg" icon="refresh" label={t.common.refresh} onPress={refreshRoute} />
        )}
      </>
    );
  }
  return (
    <>
      <ErrorNotice error={handOver.error} />
      <View>
        {pdf.predatesSignature && (
          <AppText
            variant="bodyStrong"
            color="statusPending"
            align="center"
            maxFontSizeMultiplier={MAX_CAPTION_SCALE}
          >
            {t.roadside.pdfOutdated}
          </AppText>
        )}
        <AppText
          variant="caption"
          color="foregroundSubtle"
          align="center"
          maxFontSizeMultiplier={MAX_CAPTION_SCALE}
        >
          {t.roadside.pdfDownloadedAt(format.formatDateTime(pdf.downloadedAt))}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <ActionButton
          size="lg"
          icon="document-text-outline"
          label={t.roadside.openPdf}
          onPress={() => handOver.mutate(openSlipPdf)}
          style={styles.open}
        />
        <IconButton
          variant="tonal"
          icon="share-outline"
          label={t.roadside.sharePdf}
          onPress={() => handOver.mutate(shareSlipPdf)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  open: { flex: 1 },
});
