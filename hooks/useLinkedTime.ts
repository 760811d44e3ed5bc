import { useLocalSearchParams } from 'expo-router';

import { clamp } from '@/core/math/numbers';
import { FIRST_YEAR, LAST_YEAR, toClockSeconds } from '@/core/time/calendar';

const [EARLIEST, LATEST] = [`${FIRST_YEAR - 1}-12-31`, `${LAST_YEAR + 1}-01-02`].map((date) =>
  toClockSeconds({ date, time: '00:00:00' }),
);

/** The route's `at`, in seconds since 1970, kept within the accepted years. */
export function useLinkedTime(): number | undefined {
  const at = Number(useLocalSearchParams<{ at?: string }>().at);
  return Number.isInteger(at) ? clamp(at, EARLIEST, LATEST) : undefined;
}
