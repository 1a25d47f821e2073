// What only a teacher's tablet shows. Import it through navigation/teacherScreens.
export { CopySessionDialog } from '../components/home/CopySessionDialog';
export { HandToPupilsDialog } from '../components/lock/HandToPupilsDialog';
export { UnlockDialog } from '../components/lock/UnlockDialog';
export { HandOverDialog } from '../components/scoring/HandOverDialog';
export { CourtControlDialog } from '../components/teacher/CourtControlDialog';
export { InviteDialog } from '../components/teacher/InviteDialog';
export { NextLessonOffer } from '../components/teacher/NextLessonOffer';
export { TeacherActions } from '../components/teacher/TeacherActions';
export { CopiesScreen } from './CopiesScreen';
export { ExportScreen } from './ExportScreen';
export { RegisterScreen } from './RegisterScreen';
export { ResultsScreen } from './ResultsScreen';
export { SetupScreen } from './setup/SetupScreen';
export { TabletsScreen } from './TabletsScreen';
export { TutorialScreen } from './TutorialScreen';
