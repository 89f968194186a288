/** How what is due splits by status, in the order that the bars stack. */
export const DUE_PARTS = [
  { key: 'approved', label: 'Approved', tone: 'good' },
  { key: 'scheduled', label: 'Scheduled', tone: 'info' },
  { key: 'awaiting', label: 'Not yet approved', tone: 'waiting' },
] as const;
