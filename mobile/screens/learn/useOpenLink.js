import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../navigation/routes.js';

/** Returns `openLink(url)`, which opens the in-app browser. */
export const useOpenLink = () => {
    const navigation = useNavigation();
    return (url) => navigation.navigate(ROUTES.browser, { url });
};
