export * from '../screens/teacherOnly';

/** A native app already holds all of its code. */
export const fetchTeacherCode = () => {};
