import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button.js';
import { adjustRest } from '../../../src/store/training/actions.js';
import { REST_STEP_SECONDS, draftActions } from '../../../src/store/training/draftSlice.js';

const RestControls = () => {
    const dispatch = useDispatch();
    const sharedProps = { tone: 'accent', isCompact: true, style: styles.button };
    return (
        <>
            <Button
                {...sharedProps}
                label={`−${REST_STEP_SECONDS}`}
                aria-label={`Rest ${REST_STEP_SECONDS} seconds less`}
                variant="tinted"
                onPress={() => dispatch(adjustRest(-REST_STEP_SECONDS))}
            />
            <Button
                {...sharedProps}
                label={`+${REST_STEP_SECONDS}`}
                aria-label={`Rest ${REST_STEP_SECONDS} seconds more`}
                variant="tinted"
                onPress={() => dispatch(adjustRest(REST_STEP_SECONDS))}
            />
            <Button
                {...sharedProps}
                label="Skip"
                onPress={() => dispatch(draftActions.restCancelled())}
            />
        </>
    );
};

const styles = StyleSheet.create({ button: { paddingHorizontal: 13 } });

export default memo(RestControls);
