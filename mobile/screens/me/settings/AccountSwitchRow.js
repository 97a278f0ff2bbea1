import { useSelector } from 'react-redux';
import SwitchRow from '../../../components/SwitchRow.js';
import { useToaster } from '../../../src/context/ToastHost.js';
import { useAccountPatch } from '../../../src/hooks/account.js';
import { selectUser } from '../../../src/store/account.js';

/** The switch of the user's boolean `field`. It moves at once, and back if the request fails. */
const AccountSwitchRow = ({ field, ...rowProps }) => {
    const user = useSelector(selectUser);
    const toaster = useToaster();
    const { mutate, isPending, variables } = useAccountPatch();

    const saveField = (isOn) =>
        mutate({ [field]: isOn }, { onError: (error) => toaster.showError(error.message) });

    return (
        <SwitchRow
            isOn={isPending ? variables[field] : user[field]}
            disabled={isPending}
            onChange={saveField}
            {...rowProps}
        />
    );
};

export default AccountSwitchRow;
