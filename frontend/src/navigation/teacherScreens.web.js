// In a browser the teacher's screens are a download of their own, which keeps a guest's first load small.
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

const onDemand = (name) =>
  function OnDemand(props) {
    const outcome = useLoaded(load, 'teacher screens');
    const Component = loaded?.[name];
    if (Component) return <Component {...props} />;
    const message = 'The server could not be reached. Try again when it is back.';
    return (
      outcome === null && (
        <Dialog
          title="This screen is not downloaded yet"
          message={message}
          closeLabel="Back"
          onClose={props.onClose ?? props.navigation.goBack}
        />
      )
    );
  };

export const CopiesScreen = onDemand('CopiesScreen');
export const CourtControlDialog = onDemand('CourtControlDialog');
export const ExportScreen = onDemand('ExportScreen');
export const HandOverDialog = onDemand('HandOverDialog');
export const HandToPupilsDialog = onDemand('HandToPupilsDialog');
export const InviteDialog = onDemand('InviteDialog');
export const ResultsScreen = onDemand('ResultsScreen');
export const SetupScreen = onDemand('SetupScreen');
export const TabletsScreen = onDemand('TabletsScreen');
export const TutorialScreen = onDemand('TutorialScreen');
export const UnlockDialog = onDemand('UnlockDialog');
