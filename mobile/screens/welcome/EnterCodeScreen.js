import { useEffect, useState } from 'react';
import { z } from 'zod';
import { CODE_LENGTH, codeSchema, passwordSchema } from '../../../common/rules/accountSchemas.js';
import Button from '../../components/Button.js';
import CodeField from '../../components/CodeField.js';
import Column from '../../components/Column.js';
import FormField from '../../components/FormField.js';
import Notice from '../../components/Notice.js';
import SecureTextField from '../../components/SecureTextField.js';
import { verifySignInCode } from '../../src/api/auth.js';
import { useAppRuntime, useDevice } from '../../src/context/RuntimeContext.js';
import { useSchemaForm } from '../../src/hooks/useSchemaForm.js';
import { useSignInLink } from '../../src/hooks/useSignInLink.js';
import { CODE_PURPOSES } from './codePurposes.js';
import ResendCodeButton from './ResendCodeButton.js';
import StepScreen from './StepScreen.js';

const codeOnlySchema = z.object({ code: codeSchema });
const codeAndPasswordSchema = codeOnlySchema.extend({ password: passwordSchema });

// The password is chosen here, not on the screen before, so that it is never stored for a restart.
const EnterCodeScreen = ({ navigation, route }) => {
    const { purpose, email, displayName } = route.params;
    const { title, passwordLabel, submitLabel } = CODE_PURPOSES[purpose];
    const runtime = useAppRuntime();
    const [, updateDevice] = useDevice();
    const [hasLinkCode, setHasLinkCode] = useState(false);

    const verifyCode = async (values) => {
        try {
            const body = { email, displayName, ...values };
            await runtime.signIn(await verifySignInCode(runtime.publicApiClient, body));
        } catch (error) {
            // The boxes return, empty, to show why the link failed.
            if (hasLinkCode && !error.fields?.password) {
                setHasLinkCode(false);
                setValue('code', '');
            }
            throw error;
        }
    };
    const { control, submit, isSubmitting, setValue, setFocus, clearErrors } = useSchemaForm({
        schema: passwordLabel ? codeAndPasswordSchema : codeOnlySchema,
        defaultValues: { code: '', password: '' },
        fallbackErrorField: 'code',
        onSubmit: verifyCode,
    });

    const changeCode = (code) => {
        setValue('code', code);
        clearErrors('code');
        if (code.length < CODE_LENGTH) {
            return;
        }
        if (passwordLabel) {
            setFocus('password');
        } else {
            submit();
        }
    };

    useSignInLink(email, (code) => {
        setHasLinkCode(true);
        changeCode(code);
    });
    useEffect(() =>
        navigation.addListener('beforeRemove', () => updateDevice({ codeRequest: null })),
    );

    const header = {
        icon: 'mail-open-outline',
        title: 'Check your email',
        message: `Type the code that we sent to ${email}, or tap the link in that email.`,
    };
    return (
        <StepScreen title={title} header={header}>
            <Column gap={16}>
                {hasLinkCode ? (
                    <Notice tone="success" icon="link" message="Got the link from your email." />
                ) : (
                    <FormField
                        as={CodeField}
                        control={control}
                        name="code"
                        label="Six-digit code"
                        onChange={changeCode}
                    />
                )}
                {passwordLabel && (
                    <FormField
                        as={SecureTextField}
                        control={control}
                        name="password"
                        label={passwordLabel}
                        hint="At least 8 characters. Three random words work well."
                        autoComplete="new-password"
                        enterKeyHint="go"
                        onSubmitEditing={submit}
                    />
                )}
            </Column>
            <Button label={submitLabel} onPress={submit} isLoading={isSubmitting} />
            <ResendCodeButton codeRequest={route.params} />
        </StepScreen>
    );
};

export default EnterCodeScreen;
