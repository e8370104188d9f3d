import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, SegmentedControl } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { RouteSlip } from '@/domain/types';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { spacing } from '@/theme';

import { InspectionCode } from './InspectionCode';
import { PdfStatus } from './PdfStatus';
import { QrCode } from './QrCode';

type CodeKind = 'slipId' | 'inspectionLink';

interface SlipCodesProps {
  slip: RouteSlip;
}

/** Shows one QR code at a time, so that a scanner cannot read the wrong one. */
export function SlipCodes({ slip }: SlipCodesProps): ReactElement {
  const { t, format } = useI18n();
  const isOnline = useIsOnline();
  const { status } = useSession();
  const [codeKind, setCodeKind] = useState<CodeKind>('slipId');
  const isRegistered = slip.stage === 'ON_BOARD' && slip.syncState === 'synced';
  const isLinkAvailable = isOnline && status === 'ready' && isRegistered;
  const { codeKinds } = t.roadside;

  return (
    <>
      <View style={styles.code}>
        {isLinkAvailable && codeKind === 'inspectionLink' ? (
          <InspectionCode slipId={slip.id} />
        ) : (
          <QrCode value={slip.readableId} label={t.roadside.slipCodeLabel(slip.readableId)} />
        )}
        <View>
          <AppText selectable variant="title" align="center">
            {slip.readableId}
          </AppText>
          <AppText color="foregroundSubtle" align="center">
            {slip.quantityGrams === null
              ? slip.wasteCode
              : `${slip.wasteCode} · ${format.formatTonnes(slip.quantityGrams)}`}
          </AppText>
        </View>
      </View>
      <PdfStatus slipId={slip.id} />
      {isLinkAvailable && (
        <SegmentedControl<CodeKind>
          isQuiet
          label={t.roadside.codeKindLabel}
          options={[
            { value: 'slipId', label: codeKinds.slipId },
            { value: 'inspectionLink', label: codeKinds.inspectionLink },
          ]}
          value={codeKind}
          onChange={setCodeKind}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  code: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
});
