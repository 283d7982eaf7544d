import { useSelector } from 'react-redux';
import { useField } from '../../hooks/useField';
import { useRequest } from '../../hooks/useRequest';
import { parseName } from '../../models/input';
import { selectDisplayName } from '../../store/accountSelectors';
import ConfirmDialog from '../common/ConfirmDialog';
import FieldError from '../common/FieldError';
import DisplayNameField from './DisplayNameField';

/** Asks for the user's name, and closes once the promise from onSubmit(name) resolves. */
const DisplayNameDialog = ({ onSubmit, onClose, ...props }) => {
  const request = useRequest();
  const displayName = useSelector(selectDisplayName);
  const nameField = useField(parseName, displayName ?? '');

  const handleSubmit = () =>
    nameField.validate() &&
    request.run(async () => {
      await onSubmit(nameField.value);
      onClose();
    });

  return (
    <ConfirmDialog
      isBusy={request.isBusy}
      onConfirm={handleSubmit}
      onClose={onClose}
      {...props}
    >
      <DisplayNameField
        autoFocus
        fill="background"
        onSubmitEditing={handleSubmit}
        {...nameField.inputProps}
      />
      <FieldError error={request.errorKey} />
    </ConfirmDialog>
  );
};

export default DisplayNameDialog;
