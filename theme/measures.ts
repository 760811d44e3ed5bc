/** Lengths, in points. */

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

/** The least that a thumb can hit. */
export const TOUCH_TARGET = 44;
/** A column of text or fields is never wider. */
export const COLUMN_WIDTH = 640;
/** From this window width on, a screen may use two columns. */
export const WIDE_FROM = 700;
