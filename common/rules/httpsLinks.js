// A domain name must follow the scheme directly: "https://nhs.uk@other.example" hides its host.
const HTTPS_URL = /^https:\/\/((?:[a-z\d-]+\.)+[a-z][a-z\d-]+)((?::\d{1,5})?(?:[/?#]\S*)?)$/i;

/** `{ url, host }` for an https URL, with the scheme and host in lower case. Otherwise null. */
export const parseHttpsUrl = (text) => {
    const match = HTTPS_URL.exec(text);
    if (!match) {
        return null;
    }
    const hostname = match[1].toLowerCase();
    return { url: `https://${hostname}${match[2]}`, host: hostname.replace(/^www\./, '') };
};
