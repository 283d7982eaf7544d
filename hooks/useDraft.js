import { useDispatch, useSelector } from 'react-redux';
import { draftChanged, draftCleared } from '../store/uiSlice';

/** Returns [values, changeFields, clearDraft]: the fields edited under `key`, over `defaults`. */
export const useDraft = (key, defaults) => {
  const dispatch = useDispatch();
  const draft = useSelector(state => state.ui.drafts[key]);
  return [
    { ...defaults, ...draft },
    fields => dispatch(draftChanged({ key, fields })),
    () => dispatch(draftCleared(key)),
  ];
};
