export { AppShell as default } from '@/components/shell/AppShell';
export {
  FailureScreen as ErrorBoundary,
  WaitingScreen as SuspenseFallback,
} from '@/components/shell/DeadEnds';
