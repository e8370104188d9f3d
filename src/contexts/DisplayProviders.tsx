import type { PropsWithChildren, ReactElement } from 'react';

import { LanguageProvider } from './LanguageContext';
import { TextSizeProvider } from './TextSizeContext';
import { ThemeProvider } from './ThemeContext';

export function DisplayProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <ThemeProvider>
      <LanguageProvider>
        <TextSizeProvider>{children}</TextSizeProvider>
      </LanguageProvider>
    </ThemeProvider>
  );
}
