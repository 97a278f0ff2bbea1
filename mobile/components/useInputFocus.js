import { useContext, useImperativeHandle, useRef, useState } from 'react';
import { FieldFocusContext } from './ScrollContent.js';

/** Tracks a TextInput's focus, scrolls it clear of the keyboard, and exposes it as `outerRef`. */
export const useInputFocus = (outerRef, onBlur) => {
    const revealInput = useContext(FieldFocusContext);
    const inputRef = useRef(null);
    const [isFocused, setIsFocused] = useState(false);
    useImperativeHandle(outerRef, () => inputRef.current, []);

    const focusProps = {
        ref: inputRef,
        onFocus: () => {
            setIsFocused(true);
            revealInput(inputRef.current);
        },
        onBlur: () => {
            setIsFocused(false);
            onBlur?.();
        },
    };
    return { isFocused, focusProps };
};
