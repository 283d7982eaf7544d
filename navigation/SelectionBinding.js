import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectOpenSessionId,
  selectSelectedApplianceId,
} from '../store/selectors';
import { selectionCleared, sessionClosed } from '../store/uiSlice';

/**
 * Keeps the Home stack equal to the selection in the store: a new selection
 * resets the stack, and going back in the stack shortens the selection.
 */
const SelectionBinding = ({ state, navigation, children }) => {
  const dispatch = useDispatch();
  const applianceId = useSelector(selectSelectedApplianceId);
  const sessionId = useSelector(selectOpenSessionId);
  const previousIndex = useRef(state.index);

  const showSelection = useEffectEvent(() => {
    // A route that already shows the right id is kept, so that its screen stays mounted.
    const getRoute = (name, id) =>
      state.routes.find(route => route.params?.id === id) ?? {
        name,
        params: { id },
      };
    const routes = [
      state.routes[0],
      applianceId && getRoute('Appliance', applianceId),
      sessionId && getRoute('Session', sessionId),
    ].filter(Boolean);
    if (routes.at(-1) !== state.routes.at(-1)) {
      navigation.dispatch({
        ...CommonActions.reset({ routes, index: routes.length - 1 }),
        target: state.key,
      });
    }
  });

  useEffect(() => {
    showSelection();
  }, [applianceId, sessionId]);

  useEffect(() => {
    if (state.index < previousIndex.current) {
      dispatch(state.index === 0 ? selectionCleared() : sessionClosed());
    }
    previousIndex.current = state.index;
  }, [dispatch, state.index]);

  return children;
};

export default SelectionBinding;
