import chest from './exercises/chest.json' with { type: 'json' };

export const MUSCLE_GROUPS = [
    'Chest',
    'Back',
    'Shoulders',
    'Biceps',
    'Triceps',
    'Forearms',
    'Core',
    'Quads',
    'Hamstrings',
    'Glutes',
    'Hips',
    'Calves',
    'Neck',
    'Full body',
    'Cardio',
];

export const EQUIPMENT_TYPES = [
    'Bodyweight',
    'Barbell',
    'Dumbbell',
    'Kettlebell',
    'Cable',
    'Machine',
    'Band',
    'EZ bar',
    'Medicine ball',
    'Exercise ball',
    'Foam roller',
    'Other',
];

export const EXERCISES = [...chest];

const exercisesById = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

/** Returns undefined for a custom exercise's id, or one that this version of the catalogue lacks. */
export const getCatalogExercise = (id) => exercisesById.get(id);
