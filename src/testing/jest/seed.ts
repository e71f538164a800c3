/** For tests that draw their inputs without fast-check. */
export const FIRST_SEED = Number(process.env.SEED ?? 0);
