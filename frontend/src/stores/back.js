export { onBack, readAddress, showAddress, takeOverBack } from '../services/backButton';
