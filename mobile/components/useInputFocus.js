import { useContext, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { FieldFocusContext } from './ScrollContent.js';

/** Tracks a TextInput's focus, scrolls it clear of the keyboard, and exposes it as `outerRef`. */
export const useInputFocus = (outerRef, onBlur) => {
    const revealInput = useContext(FieldFocusContext);
    const inputRef = useRef(null);
    const [isFocused, setIsFocused] = useState(false);
    useImperativeHandle(outerRef, () => inputRef.current, []);

    // An autoFocus field can gain focus before its ref is set, so `onFocus` is too early.
    useEffect(() => {
        if (isFocused) {
            revealInput(inputRef.current);
        }
    }, [isFocused, revealInput]);

    const focusProps = {
        ref: inputRef,
        onFocus: () => setIsFocused(true),
        onBlur: () => {
            setIsFocused(false);
            onBlur?.();
        },
    };
    return { isFocused, focusProps };
};
