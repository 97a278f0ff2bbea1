import {
    ACCOUNT_LIMITS,
    displayNameSchema,
    magicLinkRequestSchema,
} from '../../../common/rules/accountSchemas.js';
import Button from '../../components/Button.js';
import Column from '../../components/Column.js';
import FormField from '../../components/FormField.js';
import { ROUTES } from '../../navigation/routes.js';
import { useSchemaForm } from '../../src/hooks/useSchemaForm.js';
import { CODE_PURPOSES } from './codePurposes.js';
import EmailField from './EmailField.js';
import StepScreen from './StepScreen.js';
import { useCodeRequest } from './useCodeRequest.js';

const signUpSchema = magicLinkRequestSchema.extend({ displayName: displayNameSchema });

const RequestCodeScreen = ({ navigation, route }) => {
    const { purpose, email = '' } = route.params;
    const { title, header } = CODE_PURPOSES[purpose];
    const isSignUp = purpose === 'signUp';
    const requestCode = useCodeRequest();
    const { control, submit, isSubmitting, setFocus } = useSchemaForm({
        schema: isSignUp ? signUpSchema : magicLinkRequestSchema,
        defaultValues: { displayName: '', email },
        onSubmit: async (details) =>
            navigation.navigate(ROUTES.enterCode, await requestCode({ purpose, ...details })),
    });

    return (
        <StepScreen title={title} header={header}>
            <Column gap={16}>
                {isSignUp && (
                    <FormField
                        control={control}
                        name="displayName"
                        label="Your name"
                        hint="Your club sees this. A first name and an initial is plenty."
                        icon="person-outline"
                        autoCapitalize="words"
                        autoCorrect={false}
                        lengthLimit={ACCOUNT_LIMITS.displayNameLength.max}
                        enterKeyHint="next"
                        submitBehavior="submit"
                        onSubmitEditing={() => setFocus('email')}
                    />
                )}
                <EmailField control={control} enterKeyHint="send" onSubmitEditing={submit} />
            </Column>
            <Button label="Send code" onPress={submit} isLoading={isSubmitting} />
        </StepScreen>
    );
};

export default RequestCodeScreen;
