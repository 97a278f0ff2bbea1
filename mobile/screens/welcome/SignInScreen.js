import { passwordSignInSchema } from '../../../common/rules/accountSchemas.js';
import Button from '../../components/Button.js';
import Column from '../../components/Column.js';
import FormField from '../../components/FormField.js';
import SecureTextField from '../../components/SecureTextField.js';
import { ROUTES } from '../../navigation/routes.js';
import { verifyPassword } from '../../src/api/auth.js';
import { useAppRuntime } from '../../src/context/RuntimeContext.js';
import { useSchemaForm } from '../../src/hooks/useSchemaForm.js';
import EmailField from './EmailField.js';
import StepScreen from './StepScreen.js';

const HEADER = {
    icon: 'log-in-outline',
    title: 'Welcome back',
    message: 'Pick up where you left off.',
};

const SignInScreen = ({ navigation }) => {
    const runtime = useAppRuntime();
    const { control, submit, isSubmitting, getValues, setFocus } = useSchemaForm({
        schema: passwordSignInSchema,
        defaultValues: { email: '', password: '' },
        fallbackErrorField: 'password',
        onSubmit: async (body) =>
            runtime.signIn(await verifyPassword(runtime.publicApiClient, body)),
    });
    const openCodeRequest = (purpose) =>
        navigation.navigate(ROUTES.requestCode, { purpose, email: getValues('email') });

    return (
        <StepScreen title="Sign in" header={HEADER}>
            <Column gap={16}>
                <EmailField
                    control={control}
                    enterKeyHint="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => setFocus('password')}
                />
                <FormField
                    as={SecureTextField}
                    control={control}
                    name="password"
                    label="Password"
                    autoComplete="current-password"
                    enterKeyHint="go"
                    onSubmitEditing={submit}
                />
            </Column>
            <Column gap={10}>
                <Button label="Sign in" onPress={submit} isLoading={isSubmitting} />
                <Button
                    label="Email me a magic link"
                    icon="sparkles-outline"
                    variant="tinted"
                    onPress={() => openCodeRequest('signIn')}
                />
                <Button
                    label="Forgot password?"
                    variant="plain"
                    onPress={() => openCodeRequest('passwordReset')}
                />
            </Column>
        </StepScreen>
    );
};

export default SignInScreen;
