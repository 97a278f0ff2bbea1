// One family per weight, and no fontWeight: Android would otherwise fall back to the system font.
export const FONTS = {
    regular: 'Inter-Regular',
    semiBold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
    extraBold: 'Inter-ExtraBold',
};

export const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

export const MAX_FONT_SCALE = 1.6;
/** For text in a grid or a bar, which cannot wrap. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const TEXT_VARIANTS = {
    figure: { fontFamily: FONTS.extraBold, fontSize: 32, lineHeight: 38, ...TABULAR_FIGURES },
    stat: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28 },
    title: { fontFamily: FONTS.extraBold, fontSize: 24, lineHeight: 30 },
    barTitle: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 23 },
    section: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
    button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
    rowTitle: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20 },
    strong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
    body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
    reading: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 26 },
    readingHeading: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 27 },
    meta: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
    metaStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 15 },
    label: {
        fontFamily: FONTS.bold,
        fontSize: 11,
        lineHeight: 15,
        letterSpacing: 0.8,
        textTransform: 'uppercase',
    },
};
