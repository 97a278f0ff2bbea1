import back from './exercises/back.json' with { type: 'json' };
import biceps from './exercises/biceps.json' with { type: 'json' };
import calves from './exercises/calves.json' with { type: 'json' };
import cardio from './exercises/cardio.json' with { type: 'json' };
import chest from './exercises/chest.json' with { type: 'json' };
import core from './exercises/core.json' with { type: 'json' };
import forearms from './exercises/forearms.json' with { type: 'json' };
import fullBody from './exercises/full-body.json' with { type: 'json' };
import glutes from './exercises/glutes.json' with { type: 'json' };
import hamstrings from './exercises/hamstrings.json' with { type: 'json' };
import hips from './exercises/hips.json' with { type: 'json' };
import neck from './exercises/neck.json' with { type: 'json' };
import quads from './exercises/quads.json' with { type: 'json' };
import shoulders from './exercises/shoulders.json' with { type: 'json' };
import triceps from './exercises/triceps.json' with { type: 'json' };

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
    ...back,
    ...shoulders,
    ...biceps,
    ...triceps,
    ...forearms,
    ...core,
    ...quads,
    ...hamstrings,
    ...glutes,
    ...hips,
    ...calves,
    ...neck,
    ...fullBody,
    ...cardio,
];

const exercisesById = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

/** Returns undefined for a custom exercise's id, or one that this version of the catalogue lacks. */
export const getCatalogExercise = (id) => exercisesById.get(id);
