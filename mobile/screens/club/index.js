export const CLUB_SCREENS = [];
