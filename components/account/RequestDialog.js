import { useRequest } from '../../hooks/useRequest';
import ConfirmDialog from '../common/ConfirmDialog';
import FieldError from '../common/FieldError';

/** Stays open, with a spinner, until the promise from onConfirm resolves, and shows its error otherwise. */
const RequestDialog = ({ onConfirm, onClose, children, ...props }) => {
  const request = useRequest();
  return (
    <ConfirmDialog
      isBusy={request.isBusy}
      onConfirm={() =>
        request.run(async () => {
          await onConfirm();
          onClose();
        })
      }
      onClose={onClose}
      {...props}
    >
      {children}
      <FieldError error={request.errorKey} />
    </ConfirmDialog>
  );
};

export default RequestDialog;
