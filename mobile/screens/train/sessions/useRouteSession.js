import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectRecord } from '../../../src/store/logs/selectors.js';

/** The route's session. Once it is deleted, here or on another phone, the screen closes over its last version. */
export const useRouteSession = () => {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const { sessionId } = useRoute().params;
    const session = useSelector((state) => selectRecord(state, 'session', sessionId));
    const [lastSession, setLastSession] = useState(session);
    if (session && session !== lastSession) {
        setLastSession(session);
    }
    useEffect(() => {
        if (!session && isFocused) {
            navigation.goBack();
        }
    }, [navigation, session, isFocused]);
    return session ?? lastSession;
};
