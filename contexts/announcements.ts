/** Brief messages about what has just happened, shown over whichever screen is open. */
import { createContext } from 'react';

import { useRequired } from './required';

export interface Announcement {
  kind: 'info' | 'warning' | 'error' | 'success';
  text: string;
  action?: { label: string; onPress(): void };
}

export type Announce = (announcement: Announcement) => void;

export const AnnounceContext = createContext<Announce | null>(null);

export function useAnnounce(): Announce {
  return useRequired(AnnounceContext);
}
