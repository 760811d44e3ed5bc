import { useAnnounce } from '@/contexts/announcements';
import { describeFailure } from '@/i18n/format';

/** Gives a handler that tells the user that what they just asked for was not done, and why. */
export function useFailureReport(): (error: unknown) => void {
  const announce = useAnnounce();
  return (error) => announce({ kind: 'error', text: describeFailure(error) });
}
