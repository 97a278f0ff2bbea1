import { ACCOUNT_LIMITS, passwordChangeSchema } from '../../../common/rules/accountSchemas.js';
import Button from '../../components/Button.js';
import FormField from '../../components/FormField.js';
import Screen from '../../components/Screen.js';
import SecureTextField from '../../components/SecureTextField.js';
import StepHeader from '../../components/StepHeader.js';
import { useToaster } from '../../src/context/ToastHost.js';
import { usePasswordChange } from '../../src/hooks/account.js';
import { useSchemaForm } from '../../src/hooks/useSchemaForm.js';
import OfflineBanner from '../shared/OfflineBanner.js';

const ChangePasswordScreen = ({ navigation }) => {
    const toaster = useToaster();
    const passwordChange = usePasswordChange();
    const { control, submit, isSubmitting, setFocus } = useSchemaForm({
        schema: passwordChangeSchema,
        defaultValues: { currentPassword: '', newPassword: '' },
        onSubmit: async (passwords) => {
            await passwordChange.mutateAsync(passwords);
            toaster.showSuccess('Password changed');
            navigation.goBack();
        },
    });

    return (
        <Screen
            title="Change password"
            banner={<OfflineBanner message="Changing your password needs a connection." />}
        >
            <StepHeader
                icon="key-outline"
                title="Choose a new one"
                message="You stay signed in here. Any other phone is signed out."
            />
            <FormField
                as={SecureTextField}
                control={control}
                name="currentPassword"
                label="Current password"
                hint="Forgotten it? Sign out, then tap Sign in and Forgot password."
                autoComplete="current-password"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('newPassword')}
            />
            <FormField
                as={SecureTextField}
                control={control}
                name="newPassword"
                label="New password"
                hint={`At least ${ACCOUNT_LIMITS.passwordLength.min} characters. Three random words work well.`}
                autoComplete="new-password"
                enterKeyHint="go"
                onSubmitEditing={submit}
            />
            <Button label="Save password" onPress={submit} isLoading={isSubmitting} />
        </Screen>
    );
};

export default ChangePasswordScreen;
