/** The logo in a 48 by 48 view box: a speech bubble, and three lines that narrow into one. */
export const LOGO_BUBBLE_PATH =
  'M14 6h20a11 11 0 0 1 11 11v14a11 11 0 0 1-11 11H6a3 3 0 0 1-3-3V17A11 11 0 0 1 14 6Z';
export const LOGO_LINES_PATH = 'M13 16h22M17 24h14M21.5 32h5';
