import calves from './exercises/calves.json' with { type: 'json' };
import chest from './exercises/chest.json' with { type: 'json' };
import core from './exercises/core.json' with { type: 'json' };
import glutes from './exercises/glutes.json' with { type: 'json' };
import hamstrings from './exercises/hamstrings.json' with { type: 'json' };
import hips from './exercises/hips.json' with { type: 'json' };
import neck from './exercises/neck.json' with { type: 'json' };
import quads from './exercises/quads.json' with { type: 'json' };
import shoulders from './exercises/shoulders.json' with { type: 'json' };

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

export const EXERCISES = [
    ...chest,
    ...shoulders,
    ...core,
    ...quads,
    ...hamstrings,
    ...glutes,
    ...hips,
    ...calves,
    ...neck,
];

const exercisesById = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

/** Returns undefined for a custom exercise's id, or one that this version of the catalogue lacks. */
export const getCatalogExercise = (id) => exercisesById.get(id);
