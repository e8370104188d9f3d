import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import type { LifecycleService } from './types';

const TASK_NAME = 'send-signature-queue';
/** The shortest interval that Android allows. Both systems may wait longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const lifecycle: LifecycleService = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS passes through "inactive" for system prompts, without leaving the app.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },

  registerBackgroundTask(task) {
    defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(console.warn);
  },
};
