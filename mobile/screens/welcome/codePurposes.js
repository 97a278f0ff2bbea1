/** The wording of the three flows that use an emailed code. */
export const CODE_PURPOSES = {
    signUp: {
        title: 'Create account',
        header: {
            icon: 'person-add-outline',
            title: 'Join Chalkbell',
            message: "We'll email you a code to check that it's you.",
        },
        passwordLabel: 'Choose a password',
        submitLabel: 'Create account',
    },
    signIn: {
        title: 'Magic link',
        header: {
            icon: 'sparkles-outline',
            title: 'No password needed',
            message: "We'll email you a link and a code. Either one signs you in.",
        },
        submitLabel: 'Sign in',
    },
    passwordReset: {
        title: 'Reset password',
        header: {
            icon: 'key-outline',
            title: 'Forgot your password?',
            message: "We'll email you a code, and you can choose a new one.",
        },
        passwordLabel: 'New password',
        submitLabel: 'Save and sign in',
    },
};
