export const MAX_NAME_LENGTH = 30;
export const MAX_NOTE_LENGTH = 500;
export const MAX_DURATION_MIN = 180;
export const MAX_FUTURE_START_MIN = 5;
