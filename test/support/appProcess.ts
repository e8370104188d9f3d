import { createRuntime } from '@/services/runtime';
import type { Services } from '@/services/types';

const INTERRUPTIBLE_SERVICES = ['api', 'storage', 'secureStorage', 'files'] as const;

/** Runs every pending promise callback, and the timers that are due. Needs jest's fake timers. */
export async function advanceTime(elapsedMs = 0) {
  await jest.advanceTimersByTimeAsync(elapsedMs);
}

/**
 * Returns a runtime that can be killed as an operating system kills a process: from then on, none
 * of its input or output starts or completes.
 */
export function createAppProcess(services: Services) {
  let remainingOperationCount = Infinity;
  const isKilled = () => remainingOperationCount < 0;
  const neverSettled = new Promise(() => {});

  function makeInterruptible<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get:
        (target, name) =>
        (...parameters: unknown[]) => {
          remainingOperationCount -= 1;
          if (isKilled()) return neverSettled;
          const result = Reflect.apply(
            Reflect.get(target, name) as () => unknown,
            target,
            parameters,
          );
          if (!(result instanceof Promise)) return result;
          return result.finally(() => (isKilled() ? neverSettled : undefined));
        },
    });
  }

  const interruptibleServices = Object.fromEntries(
    INTERRUPTIBLE_SERVICES.map((name) => [name, makeInterruptible(services[name])]),
  );
  return {
    runtime: createRuntime({ ...services, ...interruptibleServices }),
    isKilled,
    /** Kills the process after it has started `operationCount` more storage or API operations. */
    killAfter(operationCount: number) {
      remainingOperationCount = Math.min(remainingOperationCount, operationCount);
    },
    kill() {
      remainingOperationCount = -1;
    },
  };
}
