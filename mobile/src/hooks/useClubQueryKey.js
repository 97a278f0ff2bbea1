import { useSelector } from 'react-redux';
import { selectClub } from '../store/account.js';

/** A query key under the member's club. Such queries are removed when the member leaves it. */
export const useClubQueryKey = (...keyParts) => ['club', useSelector(selectClub)?.id, ...keyParts];
