export const SAMPLE_CLUB_NAME = 'Northfield Fitness Club';
export const SAMPLE_PASSWORD = 'chalk-and-barbell';
export const FOUNDER_USERNAME = 'priya';

// prettier-ignore
export const SAMPLE_MEMBERS = {
    priya: { displayName: 'Priya Nair', age: 17, sex: 'female', heightCm: 165, weightKg: 58, activity: 4, goal: 'maintain' },
    marcus: { displayName: 'Marcus Bell', age: 17, sex: 'male', heightCm: 181, weightKg: 74, activity: 4, goal: 'gain' },
    jordan: { displayName: 'Jordan Okafor', age: 19, sex: 'male', heightCm: 184, weightKg: 82, activity: 3, goal: 'maintain' },
    sam: { displayName: 'Sam Carter', age: 16, sex: 'male', heightCm: 170, weightKg: 60, activity: 3, goal: 'maintain' },
    zoe: { displayName: 'Zoë O’Connell', age: 16, sex: 'female', heightCm: 168, weightKg: 61, activity: 5, goal: 'gain' },
    alexandra: { displayName: 'Alexandra Featherstone-Whitlock', age: 15, sex: 'female', heightCm: 163, weightKg: 54, activity: 3, goal: 'maintain' },
    tomasz: { displayName: 'Tomasz Wójcik', age: 15, sex: 'male', heightCm: 172, weightKg: 59, activity: 2, goal: 'gain' },
    aisha: { displayName: 'Aisha Rahman', age: 14, sex: 'female', heightCm: 159, weightKg: 50, activity: 3, goal: 'maintain' },
    ben: { displayName: 'Ben Hughes', age: 14, sex: 'male', heightCm: 164, weightKg: 53, activity: 4, goal: 'maintain' },
    mei: { displayName: 'Mei Lin', age: 13, sex: 'female', heightCm: 155, weightKg: 45, activity: 3, goal: 'maintain' },
    kofi: { displayName: 'Kofi Mensah', age: 12, sex: 'male', heightCm: 150, weightKg: 41, activity: 3, goal: 'maintain' },
    ella: { displayName: 'Ella Brooks', age: 11, sex: 'female', heightCm: 144, weightKg: 37, activity: 2, goal: 'maintain' },
};

export const getSampleEmail = (username) => `${username}@school.example`;
