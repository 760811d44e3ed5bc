/** What start-up has opened before any screen is shown. */
import { createContext } from 'react';

import type { Ephemeris } from '@/core/ephemeris/ephemeris';
import type { Library } from '@/services/library/library';

import { useRequired } from './required';

export interface Resources {
  ephemeris: Ephemeris;
  library: Library;
}

export const ResourcesContext = createContext<Resources | null>(null);

export function useEphemeris(): Ephemeris {
  return useRequired(ResourcesContext).ephemeris;
}

export function useLibrary(): Library {
  return useRequired(ResourcesContext).library;
}
