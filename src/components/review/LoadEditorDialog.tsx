import type { ReactElement } from 'react';

import { compareLoads } from '@/domain/draft';
import type { SigningDraft, SlipLoad } from '@/domain/types';
import { useActions } from '@/hooks/useActions';

import type { LoadEditor } from './LoadCard';
import { PackagingDialog } from './PackagingDialog';
import { QuantityDialog } from './QuantityDialog';

interface LoadEditorDialogProps {
  draft: SigningDraft;
  editor: LoadEditor;
  onClose(): void;
}

export function LoadEditorDialog({
  draft,
  editor,
  onClose,
}: LoadEditorDialogProps): ReactElement | null {
  const { correctSlip } = useActions();
  const edited = compareLoads(draft).find(({ slip }) => slip.id === editor.slipId);

  function save(correction: Partial<SlipLoad>): void {
    correctSlip(editor.slipId, correction);
    onClose();
  }

  if (!edited) return null;
  return editor.field === 'quantity' ? (
    <QuantityDialog
      slip={edited.slip}
      currentGrams={edited.load.quantityGrams}
      onSave={(quantityGrams) => save({ quantityGrams })}
      onClose={onClose}
    />
  ) : (
    <PackagingDialog
      slip={edited.slip}
      currentPackaging={edited.load.packaging}
      onSave={(packaging) => save({ packaging })}
      onClose={onClose}
    />
  );
}
