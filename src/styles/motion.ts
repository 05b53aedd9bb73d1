export const SHEET_OPEN_MS = 300;
export const SHEET_CLOSE_MS = 240;
