export { BackupScreen as default } from '@/components/exchange/BackupScreen';
