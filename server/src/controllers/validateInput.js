/**
 * Returns the input (a body, query or params object) cast by a yup schema, without unknown keys.
 * The error handler turns yup's ValidationError into a 400 response with `details.fields`.
 */
export function validateInput(schema, input) {
  return schema.validateSync(input ?? {}, { abortEarly: false, stripUnknown: true });
}
