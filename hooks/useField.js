import { useState } from 'react';

/** The state of one TextField. parseText returns { value } or { error }; the error shows after `validate`. */
export const useField = (parseText, initialText = '') => {
  const [text, setText] = useState(initialText);
  const [isValidated, setIsValidated] = useState(false);
  const { value, error } = parseText(text);
  return {
    value,
    inputProps: {
      value: text,
      error: isValidated ? error : undefined,
      onChangeText: setText,
    },
    validate: () => {
      setIsValidated(true);
      return !error;
    },
  };
};

/** Shows the errors of all `fields`, and returns whether there are none. */
export const validateFields = (...fields) =>
  fields.map(field => field.validate()).every(Boolean);
