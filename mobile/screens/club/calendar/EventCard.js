import { useState } from 'react';
import EventRow from './EventRow.js';
import EventSheet from './EventSheet.js';

/** An EventRow that opens the event's details. */
const EventCard = ({ event, ...rowProps }) => {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <EventRow event={event} {...rowProps} onPress={() => setIsSheetOpen(true)} />
            {isSheetOpen && <EventSheet event={event} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
};

export default EventCard;
