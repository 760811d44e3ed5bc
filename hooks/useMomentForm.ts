import { type Dispatch, type SetStateAction, useMemo, useState } from 'react';

import type { MomentDraft } from '@/core/entry/momentDraft';
import { type MomentReading, readMoment } from '@/core/entry/readMoment';

import { useZones } from './useZones';

export interface MomentForm {
  draft: MomentDraft;
  setDraft: Dispatch<SetStateAction<MomentDraft>>;
  reading: MomentReading;
  isChanged: boolean;
  /** How often the user has tried to save. From the first try on, every error is shown. */
  attempts: number;
  attempt(): void;
}

export function useMomentForm(makeInitial: () => MomentDraft): MomentForm {
  const zones = useZones();
  const [initial] = useState(makeInitial);
  const [draft, setDraft] = useState(initial);
  const [attempts, setAttempts] = useState(0);
  return {
    draft,
    setDraft,
    reading: useMemo(() => readMoment(draft, zones), [draft, zones]),
    isChanged: JSON.stringify(draft) !== JSON.stringify(initial),
    attempts,
    attempt: () => setAttempts(attempts + 1),
  };
}
