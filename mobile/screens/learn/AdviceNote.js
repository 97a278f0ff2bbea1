import AppText from '../../components/AppText.js';

const AdviceNote = () => (
    <AppText variant="meta" tone="faint" isCentered>
        This is general information, not medical advice. It doesn't replace a doctor or a qualified
        coach.
    </AppText>
);

export default AdviceNote;
