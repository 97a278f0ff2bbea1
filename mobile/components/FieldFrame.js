import AppText from './AppText.js';
import Column from './Column.js';

/** A label above a control, and its error, or else its hint, underneath. */
const FieldFrame = ({ label, hint, error, style, children }) => (
    <Column gap={6} style={style}>
        {label && (
            <AppText variant="metaStrong" tone="soft">
                {label}
            </AppText>
        )}
        {children}
        {Boolean(error) && (
            <AppText variant="meta" tone="danger" role="alert" aria-live="polite">
                {error}
            </AppText>
        )}
        {Boolean(hint) && !error && (
            <AppText variant="meta" tone="faint">
                {hint}
            </AppText>
        )}
    </Column>
);

export default FieldFrame;
