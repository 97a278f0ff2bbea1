import { signUpMember } from '../../apiCalls.js';
import { SAMPLE_MEMBERS, SAMPLE_PASSWORD, getSampleEmail } from '../members.js';

export const seedAccounts = ({ server }) =>
    Promise.all(
        Object.entries(SAMPLE_MEMBERS).map(([username, { displayName, age, ...profile }]) =>
            signUpMember(server, {
                email: getSampleEmail(username),
                password: SAMPLE_PASSWORD,
                displayName,
                profile: {
                    ...profile,
                    birthYear: new Date().getFullYear() - age,
                    hadBirthday: true,
                },
            }),
        ),
    );
