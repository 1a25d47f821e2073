// In a browser the teacher's screens are a download of their own, which keeps a guest's first load small.
import { Banner } from '../components/ui/Banner';
import { Dialog } from '../components/ui/Dialog';
import { useLoaded } from '../hooks/useLoaded';
import { fetchClassListReader } from '../stores/classListReader';
import { fetchHostCode, reportError } from '../stores/device';

let loaded = null;
const load = async () => (loaded ??= await import('../screens/teacherOnly'));

/** Called as soon as a tablet may be a teacher's, so that it can do everything if the server then goes away. */
export function fetchTeacherCode() {
  Promise.all([load(), fetchHostCode(), fetchClassListReader()]).catch((error) =>
    reportError(error, 'teacher screens'),
  );
}

const MissingScreen = ({ onClose, navigation }) => (
  <Dialog
    title="This screen is not downloaded yet"
    message="The server could not be reached. Try again when it is back."
    closeLabel="Back"
    onClose={onClose ?? navigation.goBack}
  />
);

const MissingButtons = () => (
  <Banner
    tone="warning"
    title="Your buttons are not downloaded yet"
    detail="Open the session again when the server is back."
  />
);

/** `Missing` stands in if the download fails. */
const onDemand = (name, Missing = MissingScreen) =>
  function OnDemand(props) {
    const outcome = useLoaded(load, 'teacher screens');
    const Component = loaded?.[name] ?? (outcome === null && Missing);
    return Component && <Component {...props} />;
  };

export const CopiesScreen = onDemand('CopiesScreen');
export const CopySessionDialog = onDemand('CopySessionDialog');
export const CourtControlDialog = onDemand('CourtControlDialog');
export const ExportScreen = onDemand('ExportScreen');
export const HandOverDialog = onDemand('HandOverDialog');
export const HandToPupilsDialog = onDemand('HandToPupilsDialog');
export const InviteDialog = onDemand('InviteDialog');
export const NextLessonOffer = onDemand('NextLessonOffer', null);
export const RegisterScreen = onDemand('RegisterScreen');
export const ResultsScreen = onDemand('ResultsScreen');
export const SetupScreen = onDemand('SetupScreen');
export const TeacherActions = onDemand('TeacherActions', MissingButtons);
export const TabletsScreen = onDemand('TabletsScreen');
export const TutorialScreen = onDemand('TutorialScreen');
export const UnlockDialog = onDemand('UnlockDialog');
