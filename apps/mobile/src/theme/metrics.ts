export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 40 } as const;
export const radius = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, pill: 999 } as const;
export const size = { target: 44, field: 48, topBar: 64, fab: 64, column: 720 } as const;
export const shadow = {
  card: '0 1px 2px rgba(0,0,0,0.05)',
  raised: '0 2px 4px rgba(0,0,0,0.08)',
  fab: '0 4px 8px rgba(0,0,0,0.12)',
} as const;
export const pressedLook = { opacity: 0.7 } as const;

/** Keeps content in one centred column at desk width. */
export const column = { width: '100%', maxWidth: size.column, alignSelf: 'center' } as const;
