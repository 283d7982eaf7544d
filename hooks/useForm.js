import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { snackbarShown } from '../store/noticesSlice';
import { draftCleared } from '../store/uiSlice';
import { useDraft } from './useDraft';

/**
 * The state of a FormScreen. Leaving it with edits asks first; `close` leaves
 * without asking. It closes itself once isTargetDeleted leaves nothing to save to.
 */
export const useForm = (initialValues, { isTargetDeleted }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { key } = useRoute();
  const [defaults] = useState(initialValues);
  const [values, changeFields] = useDraft(key, defaults);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);
  const isClosing = useRef(false);

  usePreventRemove(!isEqual(values, defaults), ({ data }) =>
    isClosing.current
      ? navigation.dispatch(data.action)
      : setBlockedAction(data.action),
  );

  useEffect(() => () => dispatch(draftCleared(key)), [dispatch, key]);

  const close = () => {
    isClosing.current = true;
    navigation.goBack();
  };

  const closeAfterDeletion = useEffectEvent(() => {
    if (!isClosing.current) {
      close();
      dispatch(snackbarShown({ messageKey: 'snackbar.formClosed' }));
    }
  });

  useEffect(() => {
    if (isTargetDeleted) {
      closeAfterDeletion();
    }
  }, [isTargetDeleted]);

  return {
    values,
    changeFields,
    close,
    /** Returns the error of a parser's result, once the user has tried to save. */
    getError: result => (isSubmitted ? result.error : undefined),
    /**
     * Calls `save` and closes the form, unless one of the parsers' results has an
     * error. Focusing that result's inputRef scrolls the error into view.
     */
    submit: (results, save) => {
      setIsSubmitted(true);
      const invalidResult = results.find(({ error }) => error);
      if (invalidResult) {
        invalidResult.inputRef?.current.focus();
      } else if (!isClosing.current) {
        save();
        close();
      }
    },
    discardPrompt: blockedAction && {
      onConfirm: () => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      },
      onClose: () => setBlockedAction(null),
    },
  };
};
