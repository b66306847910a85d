import { createScanner, readFrame } from '@rentals/mrz';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { captureFrame, pickFrame } from '../../services/capture';
import { takingTurns } from '../../store/core/turns.js';
import { useToday } from '../../store/index.js';

// Reading holds the only thread, so touches get their turn between frames.
const REST_MS = 120;
const FAILURES_IN_A_ROW = 8;

const rest = (ms = 0) => new Promise((resolve) => setTimeout(resolve, ms));

// One for the whole app: a closed viewfinder's last capture may still be deleting its files.
const inTurn = takingTurns();

/**
 * Reads the `camera` ref's frames while it is `ready`, until one gives `onRead` a result. `shoot`
 * and `pick` search one picture thoroughly, and resolve to false if it shows no zone.
 */
export function useReader({ camera, ready, onRead, onProblem }) {
  const today = useToday();
  const [hint, setHint] = useState('aim');
  const bestSoFar = useRef(null);
  const paused = useRef(false);
  const finish = useEffectEvent(onRead);
  const giveUp = useEffectEvent(() => onProblem('missing'));

  useEffect(() => {
    if (!ready) return undefined;
    const scanner = createScanner({ today });
    let open = true;
    let failures = 0;

    async function readNext() {
      const frame = await inTurn(() => captureFrame(camera.current)).catch(() => null);
      await rest();
      if (!open || paused.current) return;
      failures = frame ? 0 : failures + 1;
      if (failures === FAILURES_IN_A_ROW) giveUp();
      if (!frame) return;
      const reading = scanner.add(frame);
      bestSoFar.current = reading.result;
      open = !reading.done;
      if (reading.done) finish(reading.result);
      else setHint(reading.hint);
    }

    (async () => {
      while (open) {
        if (!paused.current) await readNext();
        await rest(REST_MS * (1 + failures));
      }
    })();
    return () => void (open = false);
  }, [camera, ready, today]);

  async function readOne(getFrame, fallback) {
    paused.current = true;
    try {
      const frame = await getFrame();
      if (!frame) return true;
      await rest();
      const read = readFrame(frame, { today });
      const result = read?.checksValid ? read : (fallback ?? read);
      if (result) onRead(result);
      return Boolean(result);
    } finally {
      paused.current = false;
    }
  }

  return {
    hint,
    shoot: () => readOne(() => inTurn(() => captureFrame(camera.current)), bestSoFar.current),
    pick: () => readOne(pickFrame),
  };
}
