import { createContext, useState } from 'react';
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
            {overlays.map(([id, element], index) => (
                <View
                    key={id}
                    aria-hidden={index < overlays.length - 1}
                    collapsable={false}
                    style={[StyleSheet.absoluteFill, styles.overlay]}
                >
                    {element}
                </View>
            ))}
        </OverlayContext>
    );
};

const styles = StyleSheet.create({ content: { flex: 1 }, overlay: { pointerEvents: 'box-none' } });

export default OverlayHost;
