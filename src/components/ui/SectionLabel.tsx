import type { ReactElement } from 'react';

import { AppText } from './AppText';

interface SectionLabelProps {
  label: string;
}

export function SectionLabel({ label }: SectionLabelProps): ReactElement {
  return (
    <AppText role="heading" variant="overline" color="foregroundSubtle">
      {label}
    </AppText>
  );
}
