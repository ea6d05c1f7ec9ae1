export { BackupView } from './BackupView';
