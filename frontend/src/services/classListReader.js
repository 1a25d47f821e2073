// Loaded on demand: the character tables are large, and a guest never needs them.
import { checkClassListSize, classListText } from '@scorer/core/roster/fileText';
import { findTable } from '@scorer/core/roster/table';

/** The table in a picked file. Throws an InputError. */
export async function readClassList(file) {
  checkClassListSize(file.size);
  return findTable(classListText(await file.bytes()));
}

export { findTable as readClassListText };
