import { Text } from 'react-native';
import { FONTS, createThemedStyles } from '../src/theme/index.js';
import AppText from './AppText.js';

const MarkdownText = ({ spans, onOpenLink, ...textProps }) => {
    const styles = useStyles();
    return (
        <AppText variant="reading" {...textProps}>
            {spans.map(({ text, url, isEmphasised, isStrong, isStruck, isCode }, index) => (
                <Text
                    key={index}
                    style={[
                        isEmphasised && styles.emphasised,
                        isStrong && styles.strong,
                        isStruck && styles.struck,
                        isCode && styles.code,
                        url && styles.link,
                    ]}
                    {...(url && { role: 'link', onPress: () => onOpenLink(url) })}
                >
                    {text}
                </Text>
            ))}
        </AppText>
    );
};

const useStyles = createThemedStyles((palette) => ({
    // The app ships no italic font, and iOS doesn't synthesise one.
    emphasised: { fontFamily: FONTS.semiBold },
    strong: { fontFamily: FONTS.bold },
    struck: { textDecorationLine: 'line-through' },
    code: { backgroundColor: palette.inset },
    link: { color: palette.accent, textDecorationLine: 'underline' },
}));

export default MarkdownText;
