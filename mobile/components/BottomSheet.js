import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import Overlay from './Overlay.js';
import SheetPanel from './SheetPanel.js';

/**
 * A sheet that is open while it is mounted. Its children render one commit after their parent,
 * so the state of a text field must live in a component inside the sheet.
 */
const BottomSheet = (panelProps) => {
    const handleHardwareBack = useEffectEvent(() => {
        panelProps.onClose();
        return true;
    });
    useLayoutEffect(() => {
        Keyboard.dismiss();
    }, []);
    useEffect(() => {
        if (Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', handleHardwareBack);
        return () => subscription.remove();
    }, []);

    return (
        <Overlay>
            <SheetPanel {...panelProps} />
        </Overlay>
    );
};

export default BottomSheet;
