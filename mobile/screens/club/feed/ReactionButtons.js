import { REACTION_TYPES } from '../../../../common/rules/feed.js';
import AppText from '../../../components/AppText.js';
import Row from '../../../components/Row.js';
import Touchable from '../../../components/Touchable.js';
import { useReactions } from '../../../src/hooks/reactions.js';
import {
    MAX_COMPACT_FONT_SCALE,
    TABULAR_FIGURES,
    TOUCH_TARGET,
    createThemedStyles,
} from '../../../src/theme/index.js';
import { formatNumber } from '../../../src/utils/numberFormat.js';

const REACTIONS_BY_TYPE = {
    strong: { emoji: '💪', label: 'Strong' },
    fire: { emoji: '🔥', label: 'Fire' },
    clap: { emoji: '👏', label: 'Clap' },
    heart: { emoji: '❤️', label: 'Heart' },
};

const ReactionButtons = ({ post }) => {
    const styles = useStyles();
    const { reactions, myReaction, toggleReaction } = useReactions(post);
    return REACTION_TYPES.map((type) => {
        const { emoji, label } = REACTIONS_BY_TYPE[type];
        const count = reactions[type];
        const isSelected = type === myReaction;
        return (
            <Touchable
                key={type}
                aria-label={`${label}, ${count}${isSelected ? ', including you' : ''}`}
                onPress={() => toggleReaction(type)}
                style={styles.target}
            >
                <Row style={[styles.pill, isSelected && styles.selectedPill]}>
                    <AppText
                        variant="metaStrong"
                        tone={isSelected ? 'accent' : 'text'}
                        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                        style={TABULAR_FIGURES}
                    >
                        {count > 0 ? `${emoji} ${formatNumber(count)}` : emoji}
                    </AppText>
                </Row>
            </Touchable>
        );
    });
};

const useStyles = createThemedStyles((palette) => ({
    target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
    pill: {
        minWidth: TOUCH_TARGET,
        minHeight: 36,
        paddingHorizontal: 8,
        justifyContent: 'center',
        borderRadius: 18,
        borderWidth: 1,
        borderColor: palette.inset,
        backgroundColor: palette.inset,
    },
    selectedPill: { borderColor: palette.accent, backgroundColor: palette.tints.accent },
}));

export default ReactionButtons;
