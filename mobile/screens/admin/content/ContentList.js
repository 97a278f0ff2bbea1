import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import EmptyState from '../../../components/EmptyState.js';
import ItemList from '../../../components/ItemList.js';
import { useContentQuery, useFocusRefetchOptions } from '../../../src/hooks/learning.js';
import { usePullToRefresh } from '../../../src/hooks/usePullToRefresh.js';
import { selectEditorBackups } from '../../../src/store/editorBackups.js';
import AdminListFrame from '../AdminListFrame.js';
import ContentRow from './ContentRow.js';

/** Unfinished work first: items that exist only as a backup on this phone, then drafts. */
const listRows = (savedItems, backups) => {
    const localItems = backups
        .filter((backup) => !savedItems.some(({ id }) => id === backup.id))
        .map(({ id, values }) => ({ ...values, id }));
    const [publishedItems, drafts] = partition(savedItems, ({ published }) => published);
    return [...localItems, ...drafts, ...publishedItems].map((item) => ({
        ...item,
        hasBackup: backups.some(({ id }) => id === item.id),
    }));
};

/** An admin's list of lessons or picks. `contentType` is LESSON_TYPE or PICK_TYPE. */
const ContentList = ({ contentType }) => {
    const { collection, noun, listTitle, icon, editorRoute, getRowProps } = contentType;
    const navigation = useNavigation();
    const query = useContentQuery(collection, useFocusRefetchOptions());
    const refreshControl = usePullToRefresh(query.refetch);
    const backupsById = useSelector(selectEditorBackups);
    const backups = Object.values(backupsById).filter((backup) => backup.collection === collection);

    const openEditor = (id) => navigation.navigate(editorRoute, { id });
    const renderItem = ({ item }) => (
        <ContentRow
            {...getRowProps(item)}
            title={item.title.trim() || `Untitled ${noun}`}
            isPublished={item.published}
            hasBackup={item.hasBackup}
            onPress={() => openEditor(item.id)}
        />
    );

    return (
        <AdminListFrame
            title={listTitle}
            noun={noun}
            query={query}
            onCreate={() => openEditor(createUuid())}
        >
            {(savedItems) => (
                <ItemList
                    data={listRows(savedItems, backups)}
                    renderItem={renderItem}
                    refreshControl={refreshControl}
                    ListEmptyComponent={
                        <EmptyState
                            icon={icon}
                            title={`No ${collection} yet`}
                            message="Write the first one. Members see it once you publish it."
                        />
                    }
                />
            )}
        </AdminListFrame>
    );
};

export default ContentList;
