import { createContext, type PropsWithChildren, type ReactElement } from 'react';

import { usePreferences } from '@/hooks/usePreferences';

import { useRequiredContext } from './useRequiredContext';

const TEXT_SCALES = { small: 0.9, medium: 1, large: 1.1 };

const TextSizeContext = createContext<number | null>(null);
TextSizeContext.displayName = 'TextSizeContext';

export function TextSizeProvider({ children }: PropsWithChildren): ReactElement {
  const { textSize } = usePreferences();
  return <TextSizeContext value={TEXT_SCALES[textSize]}>{children}</TextSizeContext>;
}

/** Returns the factor of the text size preference. The system font scale applies on top of it. */
export function useTextScale(): number {
  return useRequiredContext(TextSizeContext);
}
