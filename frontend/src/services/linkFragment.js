// A native app's links never travel as a request, so they carry nothing in a fragment.
export const readFragment = () => '';
export const onFragmentChange = () => () => {};
export const forgetFragment = () => {};
