export const FUEL_SCREENS = [];
