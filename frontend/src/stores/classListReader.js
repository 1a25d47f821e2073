/** In a browser the reader is a download of its own, which a guest never needs. */
export const fetchClassListReader = () => import('../services/classListReader');
