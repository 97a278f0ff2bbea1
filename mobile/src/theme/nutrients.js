// How each target appears on every screen. `key` is its field in Targets.
export const WATER = { key: 'waterMl', label: 'Water', icon: 'water', tone: 'accent' };

export const PROTEIN = { key: 'proteinG', label: 'Protein', icon: 'egg', tone: 'brand' };

export const MACROS = [
    PROTEIN,
    { key: 'carbsG', label: 'Carbs', icon: 'leaf', tone: 'success' },
    { key: 'fatG', label: 'Fat', icon: 'ellipse', tone: 'warning' },
];
