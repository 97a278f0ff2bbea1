import { createContext, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, SECTION_GAP } from '../src/theme/index.js';

// Leaves room for the error message under a field.
const FIELD_MARGIN = 40;

/** A text input passes itself here when it gains focus. */
export const FieldFocusContext = createContext(() => {});

/** A screen's scrolling content. It keeps the focused field in view when the keyboard shortens it. */
const ScrollContent = ({
    as: ScrollContainer = ScrollView,
    ref,
    contentStyle,
    children,
    ...scrollProps
}) => {
    const ownRef = useRef(null);
    const scrollRef = ref ?? ownRef;
    const viewportRef = useRef(null);
    const scrollOffsetRef = useRef(0);
    const focusedInputRef = useRef(null);

    const [revealInput] = useState(() => (input) => {
        focusedInputRef.current = input;
        viewportRef.current.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
            input.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
                const overlap =
                    inputTop + inputHeight + FIELD_MARGIN - viewportTop - viewportHeight;
                if (overlap > 0) {
                    scrollRef.current?.scrollTo({ y: scrollOffsetRef.current + overlap });
                }
            });
        });
    });

    const revealFocusedInput = () => {
        if (focusedInputRef.current?.isFocused()) {
            revealInput(focusedInputRef.current);
        }
    };

    return (
        <View
            ref={viewportRef}
            collapsable={false}
            onLayout={revealFocusedInput}
            style={styles.viewport}
        >
            <ScrollContainer
                ref={scrollRef}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, contentStyle]}
                scrollEventThrottle={16}
                onScroll={(event) => {
                    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
                }}
                {...scrollProps}
            >
                <FieldFocusContext value={revealInput}>{children}</FieldFocusContext>
            </ScrollContainer>
        </View>
    );
};

const styles = StyleSheet.create({
    viewport: { flex: 1 },
    content: { flexGrow: 1, padding: GUTTER, paddingBottom: 24, gap: SECTION_GAP },
});

export default ScrollContent;
