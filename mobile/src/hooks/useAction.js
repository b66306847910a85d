import { Refusal } from '@rentals/engine';
import { useRef, useState } from 'react';

import { errorText } from '../i18n/problems.js';
import { toast } from '../services/prompts.js';

/** Runs `work` once at a time, however fast it is tapped, and tells the owner when it fails. */
export function useAction(work) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    let waited = false;
    try {
      const result = work(...args);
      if (!result?.then) return;
      waited = true;
      setBusy(true);
      await result;
    } catch (error) {
      toast(errorText(error), 'bad');
      // Anything but a refusal is a bug, which the crash reporter should see.
      if (!(error instanceof Refusal)) throw error;
    } finally {
      running.current = false;
      if (waited) setBusy(false);
    }
  }

  return { run, busy };
}
