import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { PremiumNeeded, Refusal } from '@/core/refusal';
import { showError, shownFailure, withdrawToast, type ToastContent } from '@/ui/toast';

interface Action {
  /** Resolves to undefined if the job failed, or was dropped because another is still running. */
  run: <T>(job: () => Promise<T>) => Promise<T | undefined>;
  busy: boolean;
  /** The last refusal's message, under the name of its field. */
  errors: Partial<Record<string, string>>;
}

/**
 * Runs what a tap asks for, once however fast the taps come. A refusal that names one of `fields`
 * goes to `errors`, and any other failure to a toast. The next run takes both away.
 */
export function useAction(fields: readonly string[] = []): Action {
  const running = useRef(false);
  const lastFailure = useRef<ToastContent>(null);
  const [busy, setBusy] = useState(false);
  const [errors, setErrors] = useState<Action['errors']>({});

  async function run<T>(job: () => Promise<T>): Promise<T | undefined> {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    setErrors({});
    withdrawToast(lastFailure.current);
    const failureBefore = shownFailure();
    try {
      return await job();
    } catch (error) {
      if (error instanceof Refusal && error.field && fields.includes(error.field)) {
        setErrors({ [error.field]: error.message });
      } else {
        showError(error);
      }
      if (error instanceof PremiumNeeded) router.push('/premium');
      return undefined;
    } finally {
      lastFailure.current = shownFailure() === failureBefore ? null : shownFailure();
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, errors };
}
