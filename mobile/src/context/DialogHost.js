import { createContext, useContext, useMemo, useState } from 'react';
import BottomSheet from '../../components/BottomSheet.js';
import Button from '../../components/Button.js';
import Column from '../../components/Column.js';
import GroupedRow from '../../components/GroupedRow.js';
import OverlayHost from '../../components/OverlayHost.js';
import RowGroup from '../../components/RowGroup.js';

const DialogsContext = createContext(null);

/**
 * Menus and confirmations, as bottom sheets. Pressing an option closes the sheet first.
 * - `showMenu({ title, message, options })`: options are `{ label, icon, tone, subtitle, onPress }`.
 * - `showConfirmation({ title, message, options, cancelLabel })`: options are Button props.
 * Falsy options are skipped.
 */
export const useDialogs = () => useContext(DialogsContext);

const MenuOptions = ({ options }) => (
    <RowGroup>
        {options.map(({ label, ...rowProps }, index) => (
            <GroupedRow key={index} title={label} trailing={null} {...rowProps} />
        ))}
    </RowGroup>
);

const ConfirmationOptions = ({ options, cancelLabel = 'Cancel', onCancel }) => (
    <Column gap={8}>
        {options.map((buttonProps) => (
            <Button key={buttonProps.label} {...buttonProps} />
        ))}
        <Button label={cancelLabel} variant="tinted" tone="text" onPress={onCancel} />
    </Column>
);

const DialogHost = ({ children }) => {
    const [dialog, setDialog] = useState(null);
    const dialogs = useMemo(
        () => ({
            showMenu: (menu) => setDialog({ ...menu, Options: MenuOptions }),
            showConfirmation: (confirmation) =>
                setDialog({ ...confirmation, Options: ConfirmationOptions }),
        }),
        [],
    );
    const closeDialog = () => setDialog(null);
    const closeOnPress = (option) => ({
        ...option,
        onPress: () => {
            closeDialog();
            option.onPress();
        },
    });

    return (
        <DialogsContext value={dialogs}>
            <OverlayHost>
                {children}
                {dialog && (
                    <BottomSheet
                        title={dialog.title}
                        message={dialog.message}
                        onClose={closeDialog}
                    >
                        <dialog.Options
                            options={dialog.options.filter(Boolean).map(closeOnPress)}
                            cancelLabel={dialog.cancelLabel}
                            onCancel={closeDialog}
                        />
                    </BottomSheet>
                )}
            </OverlayHost>
        </DialogsContext>
    );
};

export default DialogHost;
