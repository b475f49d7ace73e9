export const PAID_PLAN = { plan: 'pro', planExpiresAt: Date.parse('2099-06-15T12:00Z') } as const;

export const EXPIRED_PLAN = {
  plan: 'pro',
  planExpiresAt: Date.parse('2026-06-15T12:00Z'),
} as const;
