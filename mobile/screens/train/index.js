export const TRAIN_SCREENS = [];
