import { omit } from 'es-toolkit';
import { useContext, useId, useLayoutEffect } from 'react';
import { OverlayContext } from './OverlayHost.js';

/** Renders `children` in the nearest OverlayHost. */
const Overlay = ({ children }) => {
    const id = useId();
    const setOverlaysById = useContext(OverlayContext);
    useLayoutEffect(() => {
        setOverlaysById((overlaysById) => ({ ...overlaysById, [id]: children }));
    }, [id, children, setOverlaysById]);
    useLayoutEffect(
        () => () => setOverlaysById((overlaysById) => omit(overlaysById, [id])),
        [id, setOverlaysById],
    );
    return null;
};

export default Overlay;
