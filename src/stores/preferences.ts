import {
  createPersistedStore,
  type PersistedStore,
  type PersistenceContext,
} from './persistedStore';

export interface Preferences {
  language: 'system' | 'fr' | 'en';
  theme: 'system' | 'light' | 'dark';
  textSize: 'small' | 'medium' | 'large';
}

export function createPreferences(context: PersistenceContext): PersistedStore<Preferences> {
  return createPersistedStore<Preferences>(context, {
    key: 'preferences',
    version: 1,
    initialState: { language: 'system', theme: 'system', textSize: 'medium' },
  });
}
