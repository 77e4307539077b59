/** How long an activation holds a pad or key, since a screen reader has no press and release. */
export const ACTIVATION_HOLD_MS = 600;
