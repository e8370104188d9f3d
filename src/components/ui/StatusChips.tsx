import type { ReactElement } from 'react';

import { ChipRow } from './ChipRow';
import { StatusChip, type StatusChipProps } from './StatusChip';

interface StatusChipsProps {
  chips: StatusChipProps[];
}

export function StatusChips({ chips }: StatusChipsProps): ReactElement | null {
  if (chips.length === 0) return null;
  return (
    <ChipRow>
      {chips.map((chip) => (
        <StatusChip key={chip.label} {...chip} />
      ))}
    </ChipRow>
  );
}
