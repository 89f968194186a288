export { EntriesScreen as default } from '@/features/reports';
