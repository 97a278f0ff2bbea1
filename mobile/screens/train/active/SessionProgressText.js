import { shallowEqual, useSelector } from 'react-redux';
import { isTickedSet, listDraftSets } from '../../../../common/rules/training/sessionDraft.js';
import { formatDuration } from '../../../../common/rules/training/setInput.js';
import AppText from '../../../components/AppText.js';
import { useNow } from '../../../src/hooks/useNow.js';
import { MAX_COMPACT_FONT_SCALE, TABULAR_FIGURES } from '../../../src/theme/index.js';
import { formatCount } from '../../../src/utils/numberFormat.js';

const selectProgress = ({ activeSession }) => {
    const sets = activeSession ? listDraftSets(activeSession) : [];
    return {
        startedAt: activeSession?.startedAt,
        setCount: sets.length,
        tickedCount: sets.filter(isTickedSet).length,
    };
};

/** "24:16 · 3 of 16 sets". */
const SessionProgressText = (textProps) => {
    const { startedAt, setCount, tickedCount } = useSelector(selectProgress, shallowEqual);
    const nowMs = useNow(1000);
    if (!startedAt) {
        return null;
    }
    const elapsedSeconds = Math.max(0, Math.floor((nowMs - Date.parse(startedAt)) / 1000));
    return (
        <AppText
            variant="meta"
            tone="soft"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={TABULAR_FIGURES}
            {...textProps}
        >
            {formatDuration(elapsedSeconds)}
            {setCount > 0 && ` · ${tickedCount} of ${formatCount(setCount, 'set')}`}
        </AppText>
    );
};

export default SessionProgressText;
