import { useState } from 'react';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import { useToaster } from '../../src/context/ToastHost.js';
import { useNow } from '../../src/hooks/useNow.js';
import { useCodeRequest } from './useCodeRequest.js';

const RESEND_DELAY_MS = 60_000;

const ResendCodeButton = ({ codeRequest }) => {
    const toaster = useToaster();
    const requestCode = useCodeRequest();
    const [requestedAt, setRequestedAt] = useState(codeRequest.requestedAt);
    const [isSending, setIsSending] = useState(false);
    const remainingSeconds = Math.ceil((requestedAt + RESEND_DELAY_MS - useNow(1000)) / 1000);

    const resendCode = async () => {
        setIsSending(true);
        try {
            setRequestedAt((await requestCode(codeRequest)).requestedAt);
            toaster.showSuccess('A new code is on its way');
        } catch (error) {
            toaster.showError(error.message);
        }
        setIsSending(false);
    };

    return remainingSeconds > 0 ? (
        <AppText variant="meta" tone="faint" isCentered>
            Nothing yet? Check your junk folder. You can ask for a new code in {remainingSeconds} s.
        </AppText>
    ) : (
        <Button
            label="Send a new code"
            variant="plain"
            onPress={resendCode}
            isLoading={isSending}
        />
    );
};

export default ResendCodeButton;
