// How each target appears on every screen. `key` is its field in Targets.
export const WATER = { key: 'waterMl', label: 'Water', icon: 'water', tone: 'accent' };

export const MACROS = [
    { key: 'proteinG', label: 'Protein', icon: 'egg', tone: 'brand' },
    { key: 'carbsG', label: 'Carbs', icon: 'leaf', tone: 'success' },
    { key: 'fatG', label: 'Fat', icon: 'ellipse', tone: 'warning' },
];
