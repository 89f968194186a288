/** `askable` while the system will still show its question. */
export type AlertAccess = 'allowed' | 'askable' | 'denied' | 'unsupported';

/** `link` is the screen that a tap opens. One that sums up several alerts has no `alertId`. */
export type AlertTap = { link: string; alertId?: string };

export type SystemAlert = AlertTap & { title: string; body: string };
