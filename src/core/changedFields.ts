/** Returns the properties of `values` that differ from `initialValues`. */
export function pickChangedFields<Values extends object>(initialValues: Values, values: Values): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const name in values) {
    if (values[name] !== initialValues[name]) {
      changedFields[name] = values[name];
    }
  }
  return changedFields;
}

export function hasChangedFields<Values extends object>(initialValues: Values, values: Values): boolean {
  return Object.keys(pickChangedFields(initialValues, values)).length > 0;
}
