/// <reference types="expo/types" />
import { ExpoRoot } from 'expo-router';

/** Apart from `registerApp`, so that adding a route file does not register the app again. */
export function Routes() {
  return <ExpoRoot context={require.context('../app')} />;
}
