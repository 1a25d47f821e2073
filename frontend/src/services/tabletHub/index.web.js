/** A browser cannot listen on a port, so its hub is always a server. */
export const startTabletHub = null;
