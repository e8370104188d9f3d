import { registerRootComponent } from 'expo';

import { RuntimeProvider } from './contexts/RuntimeContext';
import { Routes } from './Routes';
import { createRuntime } from './services/runtime';
import type { Services } from './services/types';

export function registerApp(services: Services): void {
  const runtime = createRuntime(services);
  services.lifecycle.registerBackgroundTask(runtime.runBackgroundTask);
  registerRootComponent(function App() {
    return (
      <RuntimeProvider runtime={runtime}>
        <Routes />
      </RuntimeProvider>
    );
  });
}
