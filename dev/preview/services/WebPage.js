import { useEffect, useEffectEvent } from 'react';

// Publishers forbid framing, so this links to `url` and requests nothing. It can't fail to load.
const WebPage = ({ url, onLoadEnd }) => {
    const reportLoadEnd = useEffectEvent(() => onLoadEnd?.());
    useEffect(() => {
        reportLoadEnd();
    }, [url]);

    return (
        <div className="web-page">
            <strong>On a phone, this page opens here</strong>
            <p>{url}</p>
            <a href={url} target="_blank" rel="noreferrer">
                Open in a new tab
            </a>
        </div>
    );
};

export default WebPage;
