import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { createDrinkDraft } from '../../../../common/rules/waterForms.js';
import Card from '../../../components/Card.js';
import EmptyState from '../../../components/EmptyState.js';
import GroupedRow from '../../../components/GroupedRow.js';
import IconButton from '../../../components/IconButton.js';
import RowGroup from '../../../components/RowGroup.js';
import Section from '../../../components/Section.js';
import { useDrinkUndo } from '../../../src/hooks/water.js';
import { deleteRecord } from '../../../src/store/logs/actions.js';
import { selectVolumeUnit } from '../../../src/store/water/selectors.js';
import { WATER } from '../../../src/theme/nutrients.js';
import { formatClockTime } from '../../../src/utils/dateFormat.js';
import PendingBadge from '../../shared/PendingBadge.js';
import DrinkSheet from './DrinkSheet.js';
import { formatVolume } from './formatVolume.js';

const DrinkRow = ({ drink, onEdit }) => {
    const dispatch = useDispatch();
    const offerUndo = useDrinkUndo();
    const amount = formatVolume(drink.ml, useSelector(selectVolumeUnit));
    const time = formatClockTime(drink.loggedAt);
    const removeDrink = () => {
        dispatch(deleteRecord('drink', drink.id));
        offerUndo(`Removed ${amount}`, [drink]);
    };
    return (
        <GroupedRow
            icon={WATER.icon}
            tone={WATER.tone}
            title={amount}
            subtitle={time}
            trailing={<PendingBadge type="drink" id={drink.id} />}
            accessibilityHint="Changes this drink"
            onPress={onEdit}
            action={
                <IconButton
                    icon="trash-outline"
                    label={`Remove ${amount} at ${time}`}
                    tone="faint"
                    size={20}
                    onPress={removeDrink}
                    style={styles.removeButton}
                />
            }
        />
    );
};

const DrinkList = ({ drinks, pastDay }) => {
    const [editedDrink, setEditedDrink] = useState(null);
    const editNewDrink = () => setEditedDrink(createDrinkDraft(Date.now(), pastDay));
    return (
        <Section title="Drinks" action={{ label: 'Add a drink', onPress: editNewDrink }}>
            {drinks.length > 0 ? (
                <RowGroup>
                    {drinks.map((drink) => (
                        <DrinkRow
                            key={drink.id}
                            drink={drink}
                            onEdit={() => setEditedDrink(drink)}
                        />
                    ))}
                </RowGroup>
            ) : (
                <Card>
                    <EmptyState
                        icon="water-outline"
                        tone={WATER.tone}
                        title={`No drinks logged ${pastDay ? 'on this day' : 'today'}`}
                        message="Each drink you add shows up here."
                    />
                </Card>
            )}
            {editedDrink && <DrinkSheet drink={editedDrink} onClose={() => setEditedDrink(null)} />}
        </Section>
    );
};

const styles = StyleSheet.create({ removeButton: { marginRight: -8 } });

export default DrinkList;
