export const SPRING = { type: 'spring', stiffness: 520, damping: 42, mass: 1 } as const;
export const FADE = { type: 'timing', duration: 180 } as const;

export const FLOATING_SHADOW = { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.28)' } as const;
