export const UNIT_OPTIONS = [
    { value: 'metric', label: 'kg, cm, ml' },
    { value: 'imperial', label: 'lb, ft, fl oz' },
];

export const SEX_OPTIONS = [
    { value: 'female', label: 'Female' },
    { value: 'male', label: 'Male' },
];

export const BIRTHDAY_OPTIONS = [
    { value: false, label: 'Not yet' },
    { value: true, label: 'Yes' },
];

export const ACTIVITY_OPTIONS = [
    { value: 1, label: 'Mostly sitting' },
    { value: 2, label: 'Active 1–2 days a week' },
    { value: 3, label: 'Active 3–5 days a week' },
    { value: 4, label: 'Active 6–7 days a week' },
    { value: 5, label: 'Hard training every day' },
];

export const GOAL_OPTIONS = [
    { value: 'maintain', label: 'Maintain' },
    { value: 'gain', label: 'Gain' },
    { value: 'lose', label: 'Lose' },
];
