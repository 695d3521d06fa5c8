import { useMemo, useRef, useState } from 'react';

import { type Inputs, type Problem, type Result, solve } from '../../solver';
import type { Display } from '../../text/locale';

/** The problem with the slider's inputs. Nothing saved or typed changes until the student saves it. */
export interface Variation {
  problem: Problem;
  result: Result;
}

export interface WhatIf {
  /** Follows the finger. */
  live: Variation;
  /** The same, except that it waits for a drag to end. */
  settled: Variation;
  isDragging: boolean;
  setInput: (key: string, value: number) => void;
  setDragging: (isDragging: boolean) => void;
  settle: (inputs: Inputs) => void;
}

export function vary(original: Problem, inputs: Inputs | undefined, display: Display): Variation {
  const problem = inputs ? { ...original, inputs } : original;
  return { problem, result: solve(problem, display) };
}

/** Keeps a drag's frames to itself, so that the screen around it renders only when the drag settles. */
export function useWhatIf(settled: Variation, settle: (inputs: Inputs) => void, display: Display): WhatIf {
  const [dragged, setDragged] = useState<Inputs>();
  // A release can follow a move before that move has rendered.
  const drag = useRef<Inputs>(undefined);
  const live = useMemo(
    () => (dragged && dragged !== settled.problem.inputs ? vary(settled.problem, dragged, display) : settled),
    [dragged, settled, display],
  );
  return {
    live,
    settled,
    isDragging: dragged !== undefined,
    settle,
    setInput(key, value) {
      const inputs = { ...settled.problem.inputs, [key]: value };
      if (drag.current) setDragged((drag.current = inputs));
      else settle(inputs);
    },
    setDragging(isDragging) {
      if (!isDragging && drag.current) settle(drag.current);
      drag.current = isDragging ? settled.problem.inputs : undefined;
      setDragged(drag.current);
    },
  };
}
