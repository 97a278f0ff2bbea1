export const MINIMUM_AGE = 11;
export const ADULT_AGE = 18;
export const MAXIMUM_AGE = 100;

/** True in the two years in which the birthday decides an age limit. */
export const needsBirthdayAnswer = (birthYear, currentYear) =>
    [MINIMUM_AGE, ADULT_AGE].includes(currentYear - birthYear);

/** The age for the two age limits. The targets formula uses the plain difference of years. */
export const getAge = ({ birthYear, hadBirthday }, currentYear) => {
    const isBeforeBirthday = needsBirthdayAnswer(birthYear, currentYear) && !hadBirthday;
    return currentYear - birthYear - (isBeforeBirthday ? 1 : 0);
};

/** A profile without a birth year counts as under 18. */
export const isAdult = (profile, currentYear) =>
    Number.isInteger(profile.birthYear) && getAge(profile, currentYear) >= ADULT_AGE;
