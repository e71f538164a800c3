export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const TAP_SIZE = 48;
export const TAB_BAR_HEIGHT = 58;
export const CONTENT_WIDTH = 720;
export const ROUND = 999;
export const RISE = { distance: 80, ms: 200 };
