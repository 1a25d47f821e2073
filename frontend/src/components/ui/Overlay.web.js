import { Modal } from 'react-native';

/** In a browser a Modal is already a plain layer above the page. It also keeps the focus inside, and closes on Escape. */
export const Overlay = ({ label, onClose, children }) => (
  <Modal transparent aria-label={label} onRequestClose={onClose}>
    {children}
  </Modal>
);

export const OverlayHost = ({ children }) => children;
