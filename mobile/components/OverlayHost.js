import { Fragment, createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const OverlayContext = createContext(null);

/**
 * Draws each Overlay above `children`. Unlike a native Modal, an overlay can open while another
 * closes on iOS, and it leaves toasts, the date picker and the share sheet on top.
 */
const OverlayHost = ({ children }) => {
    const [overlaysById, setOverlaysById] = useState({});
    const overlays = Object.entries(overlaysById);
    return (
        <OverlayContext value={setOverlaysById}>
            <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.content}>
                {children}
            </View>
            {overlays.map(([id, element]) => (
                <Fragment key={id}>{element}</Fragment>
            ))}
        </OverlayContext>
    );
};

const styles = StyleSheet.create({ content: { flex: 1 } });

export default OverlayHost;
