import { HOME_HUB } from './platform';

let origin = HOME_HUB;

/** The server that a browser talks to: the one that served the page, unless it has moved. A native app has none. */
export const homeHub = () => origin;

/** Lasts until the page is loaded again, which shows that the server is where the page came from. */
export const moveHomeHub = (newOrigin) => (origin = newOrigin);
