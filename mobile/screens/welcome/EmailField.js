import FormField from '../../components/FormField.js';

const EmailField = (fieldProps) => (
    <FormField
        name="email"
        label="Email"
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...fieldProps}
    />
);

export default EmailField;
