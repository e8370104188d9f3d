import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, ErrorNotice, IconButton } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useActions } from '@/hooks/useActions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSlipPdf } from '@/hooks/useSlipPdf';
import { spacing } from '@/theme';

interface PdfActionsProps {
  slipId: string;
}

export function PdfActions({ slipId }: PdfActionsProps): ReactElement {
  const { t } = useI18n();
  const { openSlipPdf, shareSlipPdf, refreshRoute } = useActions();
  const isOnline = useIsOnline();
  const hasPdf = useSlipPdf(slipId) !== null;
  const pdfAction = useMutation({ mutationFn: (action: typeof openSlipPdf) => action(slipId) });

  if (!hasPdf && isOnline) {
    return (
      <ActionButton
        size="lg"
        icon="download-outline"
        label={t.roadside.downloadPdf}
        onPress={refreshRoute}
      />
    );
  }
  return (
    <>
      <ErrorNotice error={pdfAction.error} />
      <View style={styles.buttons}>
        <ActionButton
          size="lg"
          icon="document-text-outline"
          label={t.roadside.openPdf}
          isDisabled={!hasPdf}
          onPress={() => pdfAction.mutate(openSlipPdf)}
          style={styles.open}
        />
        {hasPdf && (
          <IconButton
            variant="tonal"
            icon="share-outline"
            label={t.roadside.sharePdf}
            onPress={() => pdfAction.mutate(shareSlipPdf)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  open: { flex: 1 },
});
