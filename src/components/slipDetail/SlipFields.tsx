import type { ReactElement } from 'react';

import { DetailRow, DetailSection } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import type { RouteSlip } from '@/domain/types';
import { useSession } from '@/hooks/useSession';

function joinValues(values: (string | false)[]): string | null {
  return values.filter(Boolean).join(', ') || null;
}

interface SlipFieldsProps {
  slip: RouteSlip;
}

export function SlipFields({ slip }: SlipFieldsProps): ReactElement {
  const { t, format } = useI18n();
  const { company } = useSession();
  const texts = t.slipDetail;
  const { fields, sections } = texts;
  const { producer, origin, destination, quantityGrams } = slip;

  return (
    <>
      <DetailSection title={sections.waste}>
        <DetailRow
          label={fields.weight}
          value={quantityGrams === null ? null : format.formatKilograms(quantityGrams)}
        />
        <DetailRow
          label={fields.consistence}
          value={joinValues(slip.consistences.map((value) => t.slip.consistences[value]))}
        />
        <DetailRow
          label={fields.classification}
          value={joinValues([
            slip.isDangerous ? t.slip.dangerous : texts.notDangerous,
            slip.isPop && t.slip.pop,
            slip.isAppendix1 && texts.appendix1,
          ])}
        />
        <DetailRow label={fields.nonRoadMention} value={slip.nonRoadMention} />
        <DetailRow label={fields.customId} value={slip.customId} />
      </DetailSection>
      <DetailSection title={sections.origin}>
        <DetailRow label={fields.producer} value={producer.name} />
        <DetailRow
          label={fields.orgId}
          value={producer.orgId && format.formatOrgId(producer.orgId)}
        />
        <DetailRow label={fields.originKind} value={texts.originKinds[origin.kind]} />
        <DetailRow
          label={fields.site}
          value={origin.siteName ?? (origin.name === producer.name ? null : origin.name)}
        />
        <DetailRow label={fields.address} value={origin.address} />
        <DetailRow label={fields.contact} value={origin.contactName} />
        <DetailRow label={fields.phone} value={origin.contactPhone} />
        <DetailRow label={fields.instructions} value={origin.siteInstructions} />
        <DetailRow label={fields.ecoOrganisme} value={slip.ecoOrganisme?.name ?? null} />
        <DetailRow label={fields.codeHolder} value={slip.codeHolder?.name ?? null} />
      </DetailSection>
      <DetailSection title={sections.destination}>
        <DetailRow
          label={destination.isTemporaryStorage ? t.onBoard.temporaryStorage : fields.facility}
          value={destination.name}
        />
        <DetailRow
          label={fields.orgId}
          value={destination.orgId && format.formatOrgId(destination.orgId)}
        />
        <DetailRow label={fields.address} value={destination.address} />
        <DetailRow label={fields.acceptanceCertificate} value={destination.acceptanceCertificate} />
        <DetailRow label={fields.processingOperation} value={destination.processingOperation} />
      </DetailSection>
      <DetailSection title={sections.transport}>
        <DetailRow label={fields.carrier} value={company?.name ?? null} />
        <DetailRow
          label={fields.receipt}
          value={slip.isReceiptExempt ? texts.receiptExempt : (company?.receipt?.number ?? null)}
        />
        <DetailRow label={fields.mode} value={texts.transportModes[slip.transportMode]} />
        <DetailRow label={fields.plates} value={joinValues(slip.plates)} />
        <DetailRow label={fields.round} value={slip.roundLabel} />
        {/* An unsent signature gives the slip a local status that the register does not hold. */}
        {slip.syncState === 'synced' && (
          <DetailRow label={fields.status} value={texts.statuses[slip.status]} />
        )}
        <DetailRow label={fields.updatedAt} value={format.formatDateTime(slip.updatedAt)} />
      </DetailSection>
    </>
  );
}
