import { memo, useMemo, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { isTickedSet, isValidSet } from '../../../../common/rules/training/sessionDraft.js';
import { findSetByNumber } from '../../../../common/rules/training/sessionStats.js';
import { parseSetAmount, parseSetWeight } from '../../../../common/rules/training/setInput.js';
import AppText from '../../../components/AppText.js';
import { draftActions } from '../../../src/store/training/draftSlice.js';
import { MAX_COMPACT_FONT_SCALE, createThemedStyles } from '../../../src/theme/index.js';
import { formatInputValue } from '../../../src/utils/numberFormat.js';
import { formatCompactSet } from '../../../src/utils/trainingFormat.js';
import { useDraftStore } from './draftStore.js';
import { SET_COLUMNS } from './setColumns.js';
import SetInput from './SetInput.js';
import SetNumberButton from './SetNumberButton.js';
import SetTick from './SetTick.js';

const getWeightText = ({ weightText, weightKg }, weightUnit) =>
    weightText ?? (weightKg === 0 ? '' : formatInputValue(weightKg, weightUnit));

const getAmountError = ({ amountText }, isTimed) =>
    amountText === ''
        ? `Type your ${isTimed ? 'time' : 'reps'}, then tick.`
        : parseSetAmount(amountText, isTimed).error;

/** One set. `card` holds what all of an exercise's rows share. */
const SetRow = ({ card, set, setNumber, isRecord, isNext }) => {
    const { exerciseKey, exercise, isTimed, weightUnit, previousSets } = card;
    const setKey = set.key;
    const styles = useStyles();
    const { dispatch } = useDraftStore();
    const [wasTickRefused, setWasTickRefused] = useState(false);
    const amountInputRef = useRef(null);
    const keys = { exerciseKey, setKey };
    // Stable, so that a keystroke redraws only the field that it is typed in.
    const handlers = useMemo(
        () => ({
            typeWeight: (text) => dispatch(draftActions.weightTyped({ exerciseKey, setKey, text })),
            typeAmount: (text) => dispatch(draftActions.amountTyped({ exerciseKey, setKey, text })),
            showMenu: (setName) => card.showSetMenu({ setKey, setName }),
        }),
        [card, dispatch, exerciseKey, setKey],
    );

    const isTicked = isTickedSet(set);
    const previousSet = findSetByNumber(previousSets, { warmUp: set.warmUp, setNumber });
    const setName = `${exercise.name} ${set.warmUp ? 'warm-up' : 'set'} ${setNumber}`;
    const weightError = set.weightKg === null && parseSetWeight(set.weightText, weightUnit).error;
    // A blank field is not an error until the member tries to tick it.
    const isAmountChecked = set.amount === null && (set.amountText !== '' || wasTickRefused);
    const amountError = isAmountChecked && getAmountError(set, isTimed);

    const toggleTick = () => {
        setWasTickRefused(!isValidSet(set));
        if (isTicked) {
            dispatch(draftActions.setUnticked(keys));
        } else if (isValidSet(set)) {
            Keyboard.dismiss();
            const tickedAt = new Date().toISOString();
            const restSeconds = card.getRestSeconds();
            dispatch(draftActions.setTicked({ ...keys, tickedAt, restSeconds }));
        } else if (set.amount === null) {
            amountInputRef.current.focus();
        }
    };

    return (
        <>
            <View style={[SET_COLUMNS.row, styles.row, isTicked && styles.tickedRow]}>
                <SetNumberButton
                    setName={setName}
                    setNumber={setNumber}
                    isWarmUp={set.warmUp}
                    isRecord={isRecord}
                    onShowMenu={handlers.showMenu}
                />
                <AppText
                    variant="meta"
                    tone="soft"
                    isCentered
                    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                    style={SET_COLUMNS.previous}
                >
                    {previousSet ? formatCompactSet(previousSet, weightUnit) : '–'}
                </AppText>
                <SetInput
                    aria-label={`${setName} weight`}
                    inputMode="decimal"
                    value={getWeightText(set, weightUnit)}
                    onChangeText={handlers.typeWeight}
                    isTicked={isTicked}
                    hasError={weightError}
                    style={SET_COLUMNS.weight}
                />
                <SetInput
                    ref={amountInputRef}
                    aria-label={`${setName} ${isTimed ? 'time' : 'reps'}`}
                    inputMode="numeric"
                    placeholder={isTimed ? '0:00' : undefined}
                    value={set.amountText}
                    onChangeText={handlers.typeAmount}
                    isTicked={isTicked}
                    hasError={amountError}
                    style={SET_COLUMNS.amount}
                />
                <SetTick
                    label={`${setName} done`}
                    isTicked={isTicked}
                    isNext={isNext}
                    onPress={toggleTick}
                />
            </View>
            {(weightError || amountError) && (
                <AppText
                    variant="meta"
                    tone="danger"
                    role="alert"
                    aria-live="polite"
                    style={styles.error}
                >
                    {weightError || amountError}
                </AppText>
            )}
        </>
    );
};

const useStyles = createThemedStyles((palette) => ({
    row: { paddingVertical: 3 },
    tickedRow: { backgroundColor: palette.tints.success },
    error: { paddingHorizontal: 12, paddingBottom: 4, textAlign: 'right' },
}));

export default memo(SetRow);
