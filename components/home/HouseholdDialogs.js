import { useSelector } from 'react-redux';
import { useHouseholdDialog } from '../../hooks/useHouseholdDialog';
import { selectCurrentHousehold } from '../../store/selectors';
import ReorderDialog from './ReorderDialog';
import SwitchDialog from './SwitchDialog';

const DIALOGS = { switch: SwitchDialog, reorder: ReorderDialog };

/** Rendered outside Home, which a fold mounts again in another pane. */
const HouseholdDialogs = () => {
  const [name, setName] = useHouseholdDialog();
  const householdId = useSelector(selectCurrentHousehold).id;
  const OpenDialog = DIALOGS[name];
  return OpenDialog ? (
    <OpenDialog householdId={householdId} onClose={() => setName(null)} />
  ) : null;
};

export default HouseholdDialogs;
