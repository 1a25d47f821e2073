import { useIsLocked } from '../stores/lock.store';
import { useIsTeacher } from '../stores/session.store';

/** Whether to offer what is the teacher's: this is their tablet, and it is not handed to pupils. */
export function useTeacherControls() {
  const locked = useIsLocked();
  return useIsTeacher() && !locked;
}
