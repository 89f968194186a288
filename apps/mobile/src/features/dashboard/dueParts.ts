import { LAYER_LOOKS } from '@/features/forecast';

/** How what is due splits by status, in the order that the bars stack. */
export const DUE_PARTS = (['scheduled', 'approved', 'awaiting'] as const).map((key) => ({ key, ...LAYER_LOOKS[key] }));
