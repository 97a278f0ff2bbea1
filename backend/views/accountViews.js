import { isAdult } from '../../common/rules/age.js';

/** A user as the API shows it, to that user only. */
export const toUserView = (user, currentYear) => {
    const hadBirthday = user.birthdayConfirmedYear === currentYear;
    return {
        id: user.id,
        email: user.email,
        displayName: user.displayName,
        clubId: user.clubId,
        role: user.role,
        birthYear: user.birthYear,
        hadBirthday,
        heightCm: user.heightCm,
        weightKg: user.weightKg,
        sex: user.sex,
        activity: user.activity,
        goal: user.goal,
        showCalories:
            user.showCalories && isAdult({ birthYear: user.birthYear, hadBirthday }, currentYear),
        leaderboardOptOut: user.leaderboardOptOut,
        disclaimerAccepted: user.disclaimerAccepted,
        createdAt: user.createdAt,
    };
};

/** Only admins see the invite code. */
export const toClubView = ({ inviteCode, ...club }, role) =>
    role === 'admin' ? { ...club, inviteCode } : club;
