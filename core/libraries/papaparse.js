// Metro moves a module that two lazy downloads share into the first load. The class list reader imports Papa Parse
// itself, so the export takes its own copy from here.
import Papa from 'papaparse';

export const { unparse } = Papa;
