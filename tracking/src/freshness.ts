/**
 * How far the page can vouch for what it shows. `still` is the server's HTML, before or without
 * the script. `checking` is the first moments of a connection, too short to alarm anyone about.
 */
export type Freshness = 'still' | 'checking' | 'live' | 'reconnecting';
