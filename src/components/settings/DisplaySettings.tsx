import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui';
import { useI18n } from '@/contexts/LanguageContext';
import { useActions } from '@/hooks/useActions';
import { usePreferences } from '@/hooks/usePreferences';
import type { Preferences } from '@/stores/preferences';

import { SettingsSection } from './SettingsSection';

interface PreferenceControlProps<Name extends keyof Preferences> {
  name: Name;
  values: Preferences[Name][];
  labels: Record<Preferences[Name], string>;
}

function PreferenceControl<Name extends keyof Preferences>({
  name,
  values,
  labels,
}: PreferenceControlProps<Name>): ReactElement {
  const label = useI18n().t.settings.sections[name];
  const { updatePreferences } = useActions();
  const preferences = usePreferences();

  return (
    <SettingsSection label={label}>
      <SegmentedControl
        label={label}
        options={values.map((value) => ({ value, label: labels[value] }))}
        value={preferences[name]}
        onChange={(value) => updatePreferences({ [name]: value })}
      />
    </SettingsSection>
  );
}

export function DisplaySettings(): ReactElement {
  const { languages, themes, textSizes } = useI18n().t.settings;
  return (
    <>
      <PreferenceControl name="language" values={['system', 'fr', 'en']} labels={languages} />
      <PreferenceControl name="theme" values={['system', 'light', 'dark']} labels={themes} />
      <PreferenceControl name="textSize" values={['small', 'medium', 'large']} labels={textSizes} />
    </>
  );
}
