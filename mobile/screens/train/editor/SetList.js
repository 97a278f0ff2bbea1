import { flagRecordSets } from '../../../../common/rules/training/exerciseHistory.js';
import { toSet } from '../../../../common/rules/training/sessionDraft.js';
import { getSetNumber } from '../../../../common/rules/training/sessionStats.js';
import { findExercise } from '../../../src/store/training/draftSlice.js';
import { selectNextSetKey } from './draftSelectors.js';
import { useDraftSelector } from './draftStore.js';
import SetRow from './SetRow.js';

const NO_SETS = [];

/** An exercise's rows. They are memoized, so only those whose props change redraw. */
const SetList = ({ card }) => {
    const { exerciseKey, exercise, isTimed, bests } = card;
    const sets = useDraftSelector((draft) => findExercise(draft, exerciseKey)?.sets ?? NO_SETS);
    const nextSetKey = useDraftSelector((draft) => selectNextSetKey(draft, exerciseKey));
    const recordFlags = flagRecordSets(
        sets.map((set) => toSet(set, isTimed)),
        exercise.measure,
        bests,
    );
    return sets.map((set, index) => (
        <SetRow
            key={set.key}
            card={card}
            set={set}
            setNumber={getSetNumber(sets, index)}
            isRecord={recordFlags[index]}
            isNext={set.key === nextSetKey}
        />
    ));
};

export default SetList;
