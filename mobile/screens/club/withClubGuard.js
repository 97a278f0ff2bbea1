import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectClub } from '../../src/store/account.js';

/** Wraps a screen so that it closes as soon as the member has left the club or been removed. */
export const withClubGuard = (ClubDetailScreen) => {
    const GuardedScreen = (screenProps) => {
        const { navigation } = screenProps;
        const hasClub = Boolean(useSelector(selectClub));
        const isFocused = useIsFocused();
        useEffect(() => {
            if (!hasClub && isFocused) {
                navigation.popToTop();
            }
        }, [hasClub, isFocused, navigation]);
        return hasClub && <ClubDetailScreen {...screenProps} />;
    };
    return GuardedScreen;
};
