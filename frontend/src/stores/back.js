export { onBack } from '../services/backButton';
