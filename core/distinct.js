export const distinct = (values) => new Set(values).size === values.length;
