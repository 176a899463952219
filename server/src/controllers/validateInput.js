import { ValidationError } from 'yup';
import { ApiError } from '../apiError.js';

function collectFieldErrors(validationError) {
  const errors = {};
  for (const { path, type, params, message } of validationError.inner) {
    // yup's default type error repeats the value, which can be a password or megabytes long.
    errors[path || 'body'] ??= type === 'typeError' ? `must be of type ${params.type}` : message;
  }
  return errors;
}

/** Returns { values }, cast and without unknown keys, or { errors } with a message per field. */
export function validateForm(schema, input, context) {
  try {
    return {
      values: schema.validateSync(input ?? {}, { abortEarly: false, stripUnknown: true, context }),
    };
  } catch (error) {
    if (ValidationError.isError(error)) {
      return { errors: collectFieldErrors(error) };
    }
    // yup throws a TypeError when it casts an object whose keys shadow Object.prototype, such as
    // { "toString": 1 }, and a RangeError when it prints a deeply nested one.
    if (error instanceof TypeError || error instanceof RangeError) {
      return { errors: { body: 'contains an object that cannot be cast' } };
    }
    throw error;
  }
}

/** Returns the values of a body, query or params object, or throws a 400 ApiError. */
export function validateInput(schema, input, context) {
  const { values, errors } = validateForm(schema, input, context);
  if (errors) {
    const message = `Invalid value for: ${Object.keys(errors).join(', ')}`;
    throw new ApiError(400, 'validation_failed', message, { fields: errors });
  }
  return values;
}

/** Returns a form or query field as typed, or '' when it is absent or repeated. */
export function readTextField(input, name) {
  return typeof input?.[name] === 'string' ? input[name] : '';
}
